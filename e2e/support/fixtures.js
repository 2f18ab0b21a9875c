import { test as base, expect } from '@playwright/test';
import { emptyDatabase } from '../../server/tests/support/database.js';
import { spawnServer } from '../../server/tests/support/process.js';

async function launchServer(env) {
  const database = await emptyDatabase();
  const server = await spawnServer({ ...database.env, ...env });
  return {
    ...server,
    env: database.env,
    async close() {
      await server.stop();
      await database.drop();
    },
  };
}

/** Leaves in the browser what signing in as that user would have left. */
function storeSignIn({ token, user }) {
  localStorage.clear();
  localStorage['device:token'] = JSON.stringify({ version: 1, value: token });
  localStorage['account:user'] = JSON.stringify({ version: 1, value: user });
}

export async function signInAs(page, { token, user }) {
  await page.goto('/api/health');
  await page.evaluate(storeSignIn, { token, user });
}

export const test = base.extend({
  /** Settings for the spec file's server: `test.use({serverEnv: {SANDBOX_DATA: 'europe'}})`. */
  serverEnv: [{}, { option: true }],

  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright insists on the pattern
    async ({}, use) => {
      let current = null;
      await use(async (file, env) => {
        const key = JSON.stringify([file, env]);
        if (current?.key !== key) {
          await current?.server.close();
          current = { key, server: await launchServer(env) };
        }
        return current.server;
      });
      await current?.server.close();
    },
    { scope: 'worker' },
  ],

  /** The real server, on an empty database that the tests of one spec file share. */
  server: [
    async ({ servers, serverEnv }, use, { file }) => use(await servers(file, serverEnv)),
    { timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  async page({ page }, use) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(page);
    expect(errors, 'errors on the page').toEqual([]);
  },

  /** `openAs(client, path)` opens the app signed in as a user from `server.newUser()`. */
  openAs: ({ page }, use) =>
    use(async (client, path = '/') => {
      await signInAs(page, client);
      await page.goto(path);
    }),

  /** A new user's API client, with `open(path)` to open the app as them. */
  async driver({ server, openAs }, use) {
    const client = await server.newUser();
    await use({ ...client, open: (path) => openAs(client, path) });
  },
});

export { expect };

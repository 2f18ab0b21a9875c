import { z } from 'zod';
import { createTokens } from './tokens.js';
import { ensureUser } from './users.js';

export function createAccounts(platform) {
  const { db, clock, fixedUsers } = platform;
  const tokens = createTokens(platform);

  async function signInAs(person) {
    const user = await ensureUser(db, { ...person, now: clock.now() });
    return { token: await tokens.issue(user), user };
  }

  return {
    authenticate: tokens.authenticate,
    signInAs,
    recordAction() {},
    routes: [
      {
        method: 'post',
        path: '/auth/sign-in',
        access: 'public',
        summary: 'Sign in',
        body: z.object({ operator: z.boolean().optional() }),
        handle: ({ body }) => signInAs(body.operator ? fixedUsers.operator : fixedUsers.driver),
      },
      {
        method: 'post',
        path: '/auth/sign-out',
        status: 204,
        summary: 'Revoke the token',
        handle: ({ req }) => tokens.revoke(req),
      },
      { method: 'get', path: '/account', summary: 'The user', handle: ({ user }) => user },
    ],
  };
}

import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { clientFor } from '../support/client.js';
import { withoutPostgres } from '../support/database.js';
import { runScript, spawnServer } from '../support/process.js';
import { TEST_SETTINGS } from '../support/server.js';

const start = (env) => runScript(['bin/kerbwise.js', 'start'], { ...TEST_SETTINGS, ...env });

test('production refuses to start, and names every setting that it lacks', async () => {
  const { code, output } = await start({
    NODE_ENV: 'production',
    MAIL_FROM: 'parking@example.org',
    TOKEN_SECRET: '',
  });
  assert.equal(code, 1);
  assert.equal(
    output.trim(),
    'Production needs these settings: DATABASE_URL, PUBLIC_URL, TOKEN_SECRET, GATEWAY_URL, GATEWAY_KEY, SMTP_URL.',
  );
});

test('a weak secret is refused without being printed', async () => {
  const { code, output } = await start({ NODE_ENV: 'production', TOKEN_SECRET: 'hunter2' });
  assert.equal(code, 1);
  assert.match(output, /TOKEN_SECRET/);
  assert.doesNotMatch(output, /hunter2/);
});

const skip = !withoutPostgres && 'runs with the tests of the embedded engine';

test('a data folder takes one process at a time, and survives a restart', { skip }, async (t) => {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'kerbwise-')) };
  let server;
  t.after(async () => {
    await server?.stop();
    await rm(env.DATA_DIR, { recursive: true });
  });
  server = await spawnServer(env);
  const driver = await server.newUser();
  await driver.ok.post('/vehicles', { plate: 'ABC123', country: 'SE', isEv: false });
  const vehicles = await driver.ok.get('/vehicles');
  assert.match(JSON.stringify(vehicles), /ABC ?123/);

  const second = await start(env);
  assert.equal(second.code, 1);
  assert.match(second.output, /data folder .* is in use by another process/);

  assert.equal(await server.stop(), 0);
  server = await spawnServer(env);
  assert.deepEqual(await clientFor(server.url, driver.token).ok.get('/vehicles'), vehicles);
});

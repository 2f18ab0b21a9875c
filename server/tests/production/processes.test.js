// Two production processes on one PostgreSQL database, which a sandbox has used before.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, test } from 'node:test';
import { signUp } from '../support/accounts.js';
import { assertRefused, clientFor } from '../support/client.js';
import { emptyDatabase, withoutPostgres } from '../support/database.js';
import { offersAround } from '../support/offers.js';
import { runScript, spawnServer } from '../support/process.js';
import { drawnPicture, photoForm } from '../support/spaces.js';
import { startMailServer } from './mailServer.js';

const BERLIN = { lat: 52.52, lng: 13.405 };
const RATE_LIMIT = 60;
const METRICS_TOKEN = 'a-token-for-the-metrics';
const PASSWORD = 'a long password';

describe('production', { skip: withoutPostgres }, () => {
  const servers = [];
  const tokens = [];
  let database, mail, gateway, env, left;

  /** Lets a sandbox leave demo offers and its fixed operator behind. */
  async function useAsSandbox() {
    const sandbox = await spawnServer({ ...database.env, SANDBOX_DATA: 'europe' });
    try {
      const { token } = await sandbox.api.ok.post('/auth/sign-in', { operator: true });
      const { offers } = await offersAround(clientFor(sandbox.url, token), BERLIN, {
        radius: 2000,
      });
      assert.ok(offers.some((offer) => offer.demo));
      return { token, offer: offers.find((offer) => offer.demo) };
    } finally {
      await sandbox.stop();
    }
  }

  /** Signs up at the first process, and gives a client for each. */
  async function newAccount(email) {
    const person = { displayName: 'Ada Testperson', email, password: PASSWORD };
    const newestMail = () => mail.messages.findLast(({ to }) => to === email);
    const { token } = await signUp(servers[0].api, newestMail, person);
    tokens.push(token);
    return servers.map(({ url }) => clientFor(url, token));
  }

  before(async () => {
    database = await emptyDatabase();
    mail = await startMailServer();
    // Nothing here pays, so the gateway is one that is always down.
    gateway = createServer((req, res) => res.writeHead(503).end()).listen(0, '127.0.0.1');
    await once(gateway, 'listening');
    left = await useAsSandbox();
    env = {
      ...database.env,
      NODE_ENV: 'production',
      PUBLIC_URL: 'https://parking.example.org',
      TOKEN_SECRET: 'a secret that only these two processes know',
      GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
      GATEWAY_KEY: 'a key for the gateway',
      SMTP_URL: mail.url,
      MAIL_FROM: 'parking@example.org',
      METRICS_TOKEN,
      LOG_LEVEL: 'debug',
      RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT),
      SANDBOX_DATA: 'europe',
      SANDBOX_SIGN_IN: 'fixed',
    };
    await Promise.all([0, 1].map(async () => servers.push(await spawnServer(env))));
  });

  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    gateway?.close();
    await mail?.close();
    await database?.drop();
  });

  test('has no sandbox route, fixed user or sandbox token', async () => {
    const [{ api, url }] = servers;
    const config = await api.ok.get('/health/config');
    assert.deepEqual([config.sandbox, config.signIn], [false, 'password']);
    const paths = Object.keys((await api.ok.get('/openapi.json')).paths);
    assert.deepEqual(
      paths.filter((path) => path.includes('sandbox')),
      [],
    );
    assert.equal((await api.post('/sandbox/users', { name: 'Eve' })).status, 404);
    assertRefused(await api.post('/auth/sign-in', {}), 422, 'invalid_input');
    assertRefused(await api.post('/auth/sign-in', { operator: true }), 422, 'invalid_input');
    assert.equal((await clientFor(url, left.token).get('/account')).status, 401);
  });

  test('signs up by SMTP, and the token works on both processes until it is revoked', async () => {
    const [here, there] = await newAccount('first@example.org');
    assert.match(mail.messages.at(-1).text, /https:\/\/parking\.example\.org\/api\/auth\/password/);
    assert.equal((await there.ok.get('/account')).email, 'first@example.org');
    await here.ok.post('/auth/sign-out');
    assert.equal((await there.get('/account')).status, 401);
  });

  test('neither shows nor sells a demo offer', async () => {
    const [driver] = await newAccount('driver@example.org');
    const { offers, locations } = await offersAround(driver, BERLIN, { radius: 2000 });
    assert.deepEqual([offers.length, locations.length], [0, 0]);
    const quote = await driver.post('/quotes', { offerId: left.offer.id, durationMinutes: 60 });
    assert.ok([404, 409].includes(quote.status), JSON.stringify(quote.body));
  });

  test('a photo sent to one process is served by the other', async () => {
    const [here, there] = await newAccount('host@example.org');
    const jpeg = await drawnPicture(400, 300).jpeg().toBuffer();
    const { large } = await here.ok.post('/photos', photoForm(jpeg));
    assert.deepEqual(await there.ok.get(large), await here.ok.get(large));
  });

  test('`kerbwise operator` gives and takes the role at once', async () => {
    const clients = await newAccount('boss@example.org');
    const statuses = () =>
      Promise.all(clients.map(async (client) => (await client.get('/operator/actions')).status));
    const command = (...args) => runScript(['bin/kerbwise.js', 'operator', ...args], env);

    assert.deepEqual(await statuses(), [403, 403]);
    assert.equal((await command('Boss@example.org')).code, 0);
    assert.deepEqual(await statuses(), [200, 200]);
    assert.equal((await command('--revoke', 'boss@example.org')).code, 0);
    assert.deepEqual(await statuses(), [403, 403]);
  });

  test('the processes share one rate limit', async () => {
    const clients = await newAccount('busy@example.org');
    let answered = 0;
    for (let i = 0; i < RATE_LIMIT + 10; i++) {
      const { status } = await clients[i % 2].get('/account');
      if (status === 200) answered++;
      else assert.equal(status, 429);
    }
    assert.equal(answered, RATE_LIMIT);
  });

  test('metrics need their token', async () => {
    const { url, api } = servers[1];
    assert.equal((await api.get('/metrics')).status, 401);
    assert.equal((await clientFor(url, tokens.at(-1)).get('/metrics')).status, 401);
    const metrics = await clientFor(url, METRICS_TOKEN).ok.get('/metrics');
    assert.match(metrics, /http_request_duration_seconds_count\{.*route="\/account"/);
  });

  test('SIGTERM exits with 0, and the logs hold nothing secret or personal', async () => {
    assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0]);
    const logs = servers.map((server) => server.output()).join('');
    assert.match(logs, /"route":"\/auth\/password"/);
    const secrets = [PASSWORD, METRICS_TOKEN, env.TOKEN_SECRET, env.GATEWAY_KEY, ...tokens];
    for (const text of [...secrets, '@example.org', 'Testperson', 'link=', String(BERLIN.lng)]) {
      assert.ok(!logs.includes(text), `the logs hold ${text}`);
    }
  });
});

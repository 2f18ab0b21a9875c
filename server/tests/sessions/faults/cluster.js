// Two server processes on a PostgreSQL of their own. They share the stand-in gateway and partner of a
// third server, which they reach through relays, so that a kill can be timed to a call.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { startPostgres } from '../../../../scripts/postgres.js';
import { addPartner } from '../../support/offers.js';
import { spawnServer } from '../../support/process.js';
import { startTestServer } from '../../support/server.js';

const GATEWAY_TIMEOUT_MS = 1000;

/** Passes calls on to `target`. `answered(request)` runs when it has acted, before the caller hears. */
async function startRelay(target, answered) {
  const relay = createServer((req, res) => {
    const onward = request(
      target + req.url,
      { method: req.method, headers: req.headers },
      (answer) => {
        if (answered(req) === 'pass') answer.pipe(res.writeHead(answer.statusCode, answer.headers));
        else answer.resume();
      },
    );
    req.pipe(onward.on('error', () => res.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    close: () => relay.close().closeAllConnections(),
  };
}

async function startUpstream() {
  const server = await startTestServer();
  // Nothing for no time at all, and much for a moment, so that a late Stop shows in the money.
  const { id } = await addPartner(server, { offers: [{ isGreen: true, ratePerHourMinor: 6000 }] });
  return {
    ...server,
    partner: server.features.partners.addressOf(id),
    gateway: await server.api.ok.get('/sandbox/gateway'),
  };
}

async function startMember(databaseUrl, { gateway, partner }) {
  let trap = null;
  let revived;
  const watch = (side) => (req) => {
    if (!trap?.call.test(`${side} ${req.method} ${req.url}`)) return 'pass';
    trap.sprung(member.server.stop('SIGKILL'));
    trap = null;
    return 'drop';
  };
  const relays = [
    await startRelay(gateway.url, watch('gateway')),
    await startRelay(partner.url, watch('partner')),
  ];
  const env = {
    DATABASE_URL: databaseUrl,
    GATEWAY_URL: relays[0].url,
    GATEWAY_KEY: gateway.key,
    GATEWAY_TIMEOUT_MS: String(GATEWAY_TIMEOUT_MS),
    PARTNERS: JSON.stringify([
      { id: 'remote', name: 'Remote', url: relays[1].url, key: partner.key },
    ]),
  };
  const member = {
    env,
    server: await spawnServer(env),
    /** Kills the server once a matching call has been acted on, and before it has the answer. */
    killAt: (call) => new Promise((sprung) => (trap = { call, sprung })),
    revive: () => (revived = spawnServer(env).then((server) => (member.server = server))),
    async close() {
      await revived?.catch(() => {});
      await member.server.stop('SIGKILL');
      for (const relay of relays) relay.close();
    },
  };
  return member;
}

export async function startCluster() {
  const [postgres, upstream] = await Promise.all([startPostgres(), startUpstream()]);
  const members = await Promise.all([0, 1].map(() => startMember(postgres.url, upstream)));
  return {
    postgres,
    upstream,
    members,
    async close() {
      await Promise.all(members.map((member) => member.close()));
      await Promise.all([postgres.stop(), upstream.close()]);
    },
  };
}

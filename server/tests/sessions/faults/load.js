// Drivers who behave as the app does: they repeat a request until some server gives a clear answer.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientFor } from '../../support/client.js';

const RETRY_PAUSE_MS = 50;
const GIVE_UP_MS = 60_000;

export function persistentClient(members, { token }, roll) {
  return async function post(...request) {
    for (const began = Date.now(); Date.now() - began < GIVE_UP_MS; await sleep(RETRY_PAUSE_MS)) {
      const { url } = members[roll(members.length)].server;
      const answer = await clientFor(url, token)
        .post(...request)
        .catch(() => null);
      if (!answer || answer.status === 503) continue;
      assert.notEqual(answer.status, 500, request[0]);
      return answer;
    }
    throw new Error(`No server answered ${request[0]}`);
  };
}

/** Parks again and again while `going()`. Gives what the servers promised, by session id. */
export async function drive({ members, driver, operator, offers, roll, going }) {
  const post = persistentClient(members, driver, roll);
  const asOperator = persistentClient(members, operator, roll);
  const inMs = (ms) => new Date(Date.now() + ms).toISOString();
  const newKey = () => ({ 'idempotency-key': randomUUID() });
  const promised = new Map();

  while (going()) {
    await sleep(roll(200));
    // One stay in eight ends by itself, so that its Stop comes late.
    const brief = roll(8) === 0;
    const stay = { ...offers[roll(offers.length)], plannedEnd: inMs(brief ? 1000 : 600_000) };
    const { status, body } = await post(
      '/sessions',
      { ...stay, vehicleId: driver.vehicle.id },
      newKey(),
    );
    if (body.session) promised.set(body.session.id, { state: 'failed', amountMinor: 0 });
    if (status !== 201) continue;

    const path = `/sessions/${body.id}`;
    if (!brief && roll(2)) await post(`${path}/extend`, { plannedEnd: inMs(1_200_000) });
    await sleep(brief ? 3500 : roll(200));
    let receipt = await post(`${path}/stop`, { endedAt: brief ? body.start : inMs(0) });
    assert.equal(receipt.status, 200);
    if (roll(4) === 0) {
      const refund = await asOperator(
        `/operator${path}/refunds`,
        { amountMinor: 100, reason: 'Test' },
        newKey(),
      );
      if (refund.status === 201) {
        assert.equal(refund.body.amountMinor, receipt.body.amountMinor - 100);
        receipt = refund;
      }
    }
    const { actualEnd, amountMinor } = receipt.body;
    promised.set(body.id, { state: 'ended', actualEnd, amountMinor });
  }
  return promised;
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { NoAnswer } from '../../http/outbound.js';
import { createGateway } from '../../payments/index.js';
import { findSessionFaults } from '../../sessions/reconcile.js';
import { withoutPostgres } from '../support/database.js';
import { runScript } from '../support/process.js';
import { TEST_SETTINGS } from '../support/server.js';
import { newDriver, park, setPayments } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';
import { assertHas, startScenes, stop } from './scene.js';

const { server, scene } = await startScenes();
const { gateway } = server.features;
const wanted = { customer: 'somebody', currency: 'SEK', amountMinor: 1000 };

/** A hold that belongs to no session, and so must leave the books before they are checked. */
async function withHold(use) {
  const reference = randomUUID();
  try {
    await use(reference);
  } finally {
    await server.db.run('DELETE FROM sandbox_holds WHERE reference = $1', [reference]);
  }
}

test('a hold is made, captured and refunded once, however often that is asked', async () => {
  const { assertBooks } = await scene();
  await withHold(async (reference) => {
    assert.equal(await gateway.lookUp(reference), null);
    for (let i = 0; i < 2; i++) await gateway.authorise(reference, wanted);
    await assertBooks({ held: 1000 });
    await assert.rejects(gateway.capture(reference, 1001), NoAnswer);
    for (const amountMinor of [600, 700]) await gateway.capture(reference, amountMinor);
    await gateway.release(reference);
    for (const totalMinor of [200, 200, 100]) await gateway.refund(reference, totalMinor);
    await assert.rejects(gateway.refund(reference, 601), NoAnswer);
    await assertBooks({ captured: 600, refunded: 200 });
  });
});

test('a call that arrives late cannot undo a later one', async () => {
  const { assertBooks } = await scene();
  await withHold(async (reference) => {
    await gateway.release(reference);
    assertHas((await gateway.authorise(reference, wanted)).hold, { state: 'released' });
    await assertBooks({});
  });
  await withHold(async (reference) => {
    await gateway.authorise(reference, wanted);
    await gateway.resize(reference, 800, 2);
    await gateway.resize(reference, 5000, 1);
    await assertBooks({ held: 800 });
  });
});

test('a hold lapses after five days unless it is renewed, and stays lapsed', async () => {
  const { clock, assertBooks } = await scene();
  await withHold(async (reference) => {
    await gateway.authorise(reference, wanted);
    await clock('08:00', 4);
    await gateway.renew(reference);
    await clock('07:59', 9);
    await assertBooks({ held: 1000 });
    await clock('08:00', 9);
    await assertBooks({});
    assertHas((await gateway.capture(reference, 1000)).hold, { state: 'lapsed', capturedMinor: 0 });
    await clock('08:00');
    await assertBooks({});
  });
});

test('a timeout has acted, and a wrong key has not', async () => {
  const { assertBooks } = await scene();
  await withHold(async (reference) => {
    const stranger = createGateway({ settings: { ...server.settings, gatewayKey: 'wrong' } });
    await assert.rejects(stranger.authorise(reference, wanted), NoAnswer);
    await assertBooks({});
    await setPayments(server, 'timeout');
    await assert.rejects(gateway.authorise(reference, wanted), NoAnswer);
    await assertBooks({ held: 1000 });
  });
});

test('reconciling names each difference', async () => {
  const { driver, clock } = await scene();
  const { space, offerId } = await liveSpace(server, { capacity: 2 });
  const ended = await park(driver, { offerId });
  await clock('09:00');
  await stop(driver, ended);
  await park(driver, { offerId });
  await park(await newDriver(server), { offerId });
  const shift = async (by) => {
    const { run } = server.db;
    await run('UPDATE spaces SET capacity = capacity - $2 WHERE id = $1', [space.id, by]);
    await run('UPDATE sessions SET amount_minor = amount_minor + $2 WHERE id = $1', [ended.id, by]);
    await run(
      'UPDATE sandbox_holds SET refunded_minor = refunded_minor + $2 WHERE reference = $1',
      [ended.paymentId, by],
    );
  };

  await withHold(async (orphan) => {
    await gateway.authorise(orphan, wanted);
    await shift(1);
    const faults = await findSessionFaults(server.db, gateway);
    await shift(-1);
    assert.deepEqual(Object.fromEntries(faults.map(({ id, detail }) => [id, detail])), {
      [ended.id]: 'its amount is 151, and should be 150',
      [ended.paymentId]:
        'we have 150 EUR captured and 0 refunded, the gateway 150 EUR captured and 1 refunded',
      [orphan]: 'we have nothing, the gateway 1000 SEK held',
      [space.id]: '2 cars at once in 1 places',
    });
  });
});

test('the command exits with 1 if the books differ', { skip: withoutPostgres }, async () => {
  const run = () =>
    runScript(['server/commands/reconcile.js'], { ...TEST_SETTINGS, ...server.env });
  assertHas(await run(), { code: 0, output: 'The books agree.\n' });
  await withHold(async (orphan) => {
    await gateway.authorise(orphan, wanted);
    const { code, output } = await run();
    assert.equal(code, 1);
    assert.match(output, new RegExp(`${orphan}.*1000 SEK held`));
  });
});

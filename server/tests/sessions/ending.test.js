import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { confirm, park, setPayments } from '../support/sessions.js';
import { liveSpace } from '../support/spaces.js';
import { assertHas, extend, reread, startScenes, stop, times } from './scene.js';

const { server, scene } = await startScenes();
const operator = await server.newOperator();
const refund = ({ id }, amountMinor, headers) =>
  operator.post(`/operator/sessions/${id}/refunds`, { amountMinor, reason: 'Gate stuck' }, headers);
const idsAt = async (client, path) => (await client.ok.get(path)).items.map(({ id }) => id);

test('Stop charges the time parked at the price that was sold, and the first Stop is final', async () => {
  const { driver, offerId, at, clock, setPartner, assertBooks } = await scene({ isGreen: true });
  const session = await park(driver, { offerId, durationMinutes: 120 });
  await setPartner('ok', { ratePerHourMinor: 9000 });
  await clock('08:55');
  const [receipt, ...repeats] = await times(5, () => stop(driver, session, at('08:50')));
  assertHas(receipt, {
    state: 'ended',
    actualEnd: at('08:50'),
    endedBy: 'driver',
    amountMinor: 2000,
  });
  assertHas(receipt, { co2Kg: 0.667, estimatedCo2Kg: 1.6, capturedMinor: 2000, heldMinor: 0 });
  assert.match(receipt.receiptNumber, /^\d{8}$/);
  for (const repeat of [...repeats, await stop(driver, session, at('08:10'))]) {
    assert.deepEqual(repeat, receipt);
  }
  await assertBooks({ captured: 2000 });
  assert.ok(!(await idsAt(operator, '/operator/late-stops')).includes(session.id));
});

test("a phone's wrong clock never gets a Stop refused", async () => {
  const { driver, offerId, at, clock } = await scene();
  const first = await park(driver, { offerId });
  await clock('09:00');
  assertHas(await stop(driver, first, '2199-01-01T00:00:00+02:00'), { actualEnd: at('09:00') });
  const second = await park(driver, { offerId });
  await clock('10:00');
  assertHas(await stop(driver, second, '1970-01-01T00:00:00Z'), { actualEnd: at('09:00') });
});

test('a Stop that arrives after the automatic end corrects it once', async () => {
  const { driver, offerId, at, clock, assertBooks } = await scene({ isGreen: true });
  const session = await park(driver, { offerId, plannedEnd: at('12:00') });
  await clock('13:00');
  const automatic = await reread(driver, session);
  assertHas(automatic, { actualEnd: at('12:00'), endedBy: 'automatic', amountMinor: 8000 });

  const [receipt] = await times(3, () => stop(driver, session, at('10:05')));
  assertHas(receipt, { actualEnd: at('10:05'), amountMinor: 4500, co2Kg: 1.667 });
  assertHas(receipt, {
    receiptNumber: automatic.receiptNumber,
    refunds: [{ kind: 'late_stop', amountMinor: 3500, createdAt: at('13:00') }],
  });
  assertHas(await stop(driver, session, at('09:00')), { amountMinor: 4500 });
  await assertBooks({ captured: 8000, refunded: 3500 });
  assert.ok((await idsAt(operator, '/operator/late-stops')).includes(session.id));
  assertHas(await driver.ok.get('/climate'), { totalKg: 1.667 });
});

test('a Stop is stored while the gateway and the partner are down, and settled later', async () => {
  const { driver, offerId, at, clock, setPartner, assertBooks } = await scene();
  const session = await park(driver, { offerId, durationMinutes: 240 });
  await clock('09:00');
  await setPayments(server, 'down');
  await setPartner('timeout');
  assertHas(await stop(driver, session), {
    state: 'ended',
    actualEnd: at('09:00'),
    unpaidMinor: 0,
  });
  await assertBooks({ held: 8000 });
  await setPayments(server, 'authorise');
  await setPartner('ok');
  await clock('09:01');
  await assertBooks({ captured: 2000 });
});

test('a capture whose answer was lost is taken once, even when a late Stop follows', async () => {
  const { driver, offerId, at, clock, assertBooks } = await scene();
  const session = await park(driver, { offerId, plannedEnd: at('12:00') });
  await setPayments(server, 'timeout');
  await clock('13:00');
  await setPayments(server, 'authorise');
  assertHas(await stop(driver, session, at('10:05')), { amountMinor: 4500, refundedMinor: 3500 });
  await assertBooks({ captured: 8000, refunded: 3500 });
});

test('a refused capture is an unpaid balance, which blocks parking until it is paid', async () => {
  const { driver, offerId, clock, assertBooks } = await scene();
  const unpaid = [{ currency: 'SEK', amountMinor: 2000 }];
  async function stopUnpaid(time) {
    const session = await park(driver, { offerId });
    await clock(time);
    await setPayments(server, 'refuse');
    assertHas(await stop(driver, session), { state: 'ended', unpaidMinor: 2000, heldMinor: 0 });
    assert.deepEqual(await driver.ok.get('/balance'), { unpaid });
  }

  await stopUnpaid('09:00');
  await assertBooks({});
  assertRefused(await driver.post('/balance/pay'), 402, 'payment_refused');
  await setPayments(server, 'authorise');
  assertRefused(await confirm(driver, { offerId }), 409, 'unpaid_balance');
  await times(3, () => driver.ok.post('/balance/pay'));
  await assertBooks({ captured: 2000 });

  await stopUnpaid('10:00');
  await setPayments(server, 'authorise');
  await clock('11:00');
  assert.deepEqual(await driver.ok.get('/balance'), { unpaid: [] });
  await assertBooks({ captured: 4000 });
});

test('Extend prices the whole stay again, once, and a Stop cannot go back before it', async () => {
  const { driver, offerId, at, clock, assertBooks } = await scene({ dailyCapMinor: 5000 });
  const session = await park(driver, { offerId, plannedEnd: at('10:00') });
  await clock('09:30');
  const quote = await driver.ok.post(`/sessions/${session.id}/extend-quote`, {
    plannedEnd: at('12:00'),
  });
  assertHas(quote, { totalMinor: 5000, extraMinor: 1000 });
  for (const { body } of await times(4, () => extend(driver, session, at('12:00')))) {
    assertHas(body, { plannedEnd: at('12:00'), amountMinor: 5000, extendedAt: at('09:30') });
  }
  await assertBooks({ held: 5000 });
  assertRefused(await extend(driver, session, at('11:00')), 422, 'invalid_input');
  await clock('11:00');
  assertHas(await stop(driver, session, at('08:15')), {
    actualEnd: at('09:30'),
    amountMinor: 3000,
  });
  assertRefused(await extend(driver, session, at('13:00')), 409, 'not_active');
});

test('when Extend fails, the old end and the old hold stand', async () => {
  const { driver, offerId, at, clock, setPartner, assertBooks } = await scene({
    maxStayMinutes: 300,
  });
  const session = await park(driver, { offerId, plannedEnd: at('10:00') });
  assertHas(session, { latestEnd: at('13:00') });
  const cases = [
    ['refuse', 'ok', '12:00', 402, 'payment_refused'],
    ['authorise', 'refuse', '12:00', 502, 'provider_refused'],
    ['authorise', 'ok', '13:01', 409, 'stay_too_long'],
    ['timeout', 'ok', '12:00', 504, 'upstream_timeout'],
  ];
  for (const [payments, partner, end, status, code] of cases) {
    await setPayments(server, payments);
    await setPartner(partner);
    assertRefused(await extend(driver, session, at(end)), status, code);
    assert.deepEqual(await reread(driver, session), session);
    await assertBooks({ held: 4000 });
  }
  await setPayments(server, 'authorise');
  await clock('11:00');
  assertHas(await reread(driver, session), { actualEnd: at('10:00'), capturedMinor: 4000 });
});

test('a Stop during an Extend wins, and only the time parked is paid', async () => {
  const { driver, offerId, at, clock, assertBooks } = await scene();
  const session = await park(driver, { offerId, plannedEnd: at('10:00') });
  await clock('09:00');
  await setPayments(server, 'authorise', 400);
  const extending = extend(driver, session, at('14:00'));
  const underWay =
    'SELECT FROM sessions WHERE id = $1 AND coalesce(extending_from, extended_at) > start';
  while (!(await server.db.one(underWay, [session.id])));
  assertHas(await stop(driver, session), { actualEnd: at('09:00'), amountMinor: 2000 });
  await extending;
  await clock('09:01');
  await assertBooks({ captured: 2000 });
});

test("refunds never exceed the charge, and reach the host's earnings and the CO₂", async () => {
  const { driver, at, clock, assertBooks } = await scene();
  const { host, offerId } = await liveSpace(server, { ratePerHourMinor: 1000, isGreen: true });
  const accrued = async () => (await host.ok.get('/earnings')).balances[0]?.accruedMinor ?? 0;
  const session = await park(driver, { offerId, plannedEnd: at('12:00') });
  assertRefused(await refund(session, 100), 409, 'nothing_captured');
  await clock('13:00');

  await times(3, () => refund(session, 500, { 'idempotency-key': 'once' }));
  assertHas(await stop(driver, session, at('10:00')), { amountMinor: 1500, co2Kg: 1.6 });
  assert.equal(await accrued(), 1200);
  assertRefused(await refund(session, 1501), 422, 'refund_too_large');
  const answers = await times(5, () => refund(session, 750));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 422, 422, 422]);

  const receipt = await reread(driver, session);
  assertHas(receipt, { amountMinor: 0, refundedMinor: 4000, co2Kg: 0 });
  assert.deepEqual(
    receipt.refunds.map((line) => line.amountMinor),
    [2000, 500, 750, 750],
  );
  assert.ok(!JSON.stringify(receipt).includes('Gate stuck'));
  assert.equal(await accrued(), 0);
  await assertBooks({ captured: 4000, refunded: 4000 }, 'EUR');
});

test('history pages newest first while the clock is held, and an operator can search it', async () => {
  const { driver, offerId } = await scene();
  const receipts = [];
  for (let i = 0; i < 5; i++) receipts.unshift(await stop(driver, await park(driver, { offerId })));
  const ids = receipts.map(({ id }) => id);

  const seen = [];
  let page = await driver.ok.get('/sessions?limit=2');
  const open = await park(driver, { offerId });
  for (
    ;
    page.nextCursor;
    page = await driver.ok.get(`/sessions?limit=2&cursor=${page.nextCursor}`)
  ) {
    seen.push(...page.items);
  }
  assert.deepEqual([...seen, ...page.items], receipts);
  assert.deepEqual(await idsAt(driver, '/sessions?open=false'), ids);
  assert.deepEqual(await idsAt(driver, '/sessions?open=true'), [open.id]);
  for (const query of ['cursor=x', 'cursor=1e99', 'limit=0', 'limit=201', 'open=perhaps']) {
    assertRefused(await driver.get(`/sessions?${query}`), 422, 'invalid_input');
  }

  const find = (q) => idsAt(operator, `/operator/sessions?q=${encodeURIComponent(q)}`);
  assert.deepEqual(await find(open.plate.replace('T', 't-')), [open.id, ...ids]);
  assert.deepEqual(await find(driver.user.email.toUpperCase()), [open.id, ...ids]);
  assert.deepEqual(await find(receipts[1].receiptNumber), [ids[1]]);
  assert.deepEqual(await find(ids[2]), [ids[2]]);
  assert.deepEqual(await find("%' OR 1=1"), []);
});

test('an account goes only when nothing is open or owed, and its receipts lose the plate', async () => {
  const { driver, offerId, clock } = await scene();
  async function assertBlocked(code) {
    const { status, body } = await driver.delete('/account');
    assert.deepEqual([status, body.blockers.map((blocker) => blocker.code)], [409, [code]]);
  }
  const session = await park(driver, { offerId });
  await assertBlocked('open_session');
  await clock('09:00');
  await setPayments(server, 'refuse');
  await stop(driver, session);
  await assertBlocked('unpaid_balance');
  await setPayments(server, 'authorise');
  await driver.ok.post('/balance/pay');
  await setPayments(server, 'down');
  assertHas((await refund(session, 500)).body, { refundDueMinor: 500 });
  await assertBlocked('refund_due');
  await setPayments(server, 'authorise');
  await clock('09:05');

  await driver.ok.delete('/account');
  const kept = await operator.ok.get(`/operator/sessions/${session.id}`);
  assertHas(kept, { plate: '***', amountMinor: 1500 });
  assert.ok(!JSON.stringify(kept).includes('Gate stuck'));
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { findLedgerFaults } from '../../earnings/reconcile.js';
import { assertRefused } from '../support/client.js';
import { IBANS, accountIn, earningHost, payoutDesk } from '../support/earnings.js';
import { startTestServer } from '../support/server.js';
import { confirm, newDriver, setPayments } from '../support/sessions.js';

const NOW = '2031-03-05T10:00:00.000Z';
const server = await startTestServer();
after(server.close);
await server.setClock(NOW);
const operator = await server.newOperator();
const desk = payoutDesk(operator);
const newHost = (options) => earningHost(server, { operator, ...options });
const waitReasonOf = async (host) =>
  (await host.ok.get('/earnings/overview')).currencies[0].waitReason;

test('a wrong IBAN is refused and nothing is saved', async () => {
  const host = await server.newUser('Host');
  for (const iban of [
    'DE89370400440532013001',
    'DE00370400440532013050',
    'DE5137040044053201300',
    'D'.repeat(5000),
    7,
  ]) {
    const answer = await host.put('/bank-account', accountIn('DE', { iban }));
    assertRefused(answer, 422, 'invalid_input');
    assert.deepEqual(Object.keys(answer.body.fields), ['iban']);
  }
  assertRefused(await host.get('/bank-account'), 404, 'not_found');
  assert.deepEqual(await host.ok.get('/earnings'), { balances: [], payouts: [] });

  const typed = accountIn('DE', { iban: 'de89 3704 0044 0532 0130 00', verified: true });
  await host.ok.put('/bank-account', typed);
  const { iban, verified } = await host.ok.get('/bank-account');
  assert.deepEqual([iban, verified], [IBANS.DE, false]);
});

test('6.67, 6.67 and 6.66 are pending at 16.00, and then sent with a date', async () => {
  const host = await newHost();
  for (const amount of [667, 667, 666]) await host.earn(amount);
  assert.deepEqual((await host.ok.get('/earnings')).balances, [
    { currency: 'EUR', accruedMinor: 1600, pendingMinor: 0, paidMinor: 0 },
  ]);

  const run = await operator.post('/operator/payout-runs', {});
  assert.deepEqual([run.status, Object.keys(run.body)], [201, ['id', 'payouts']]);
  const [payout] = await host.payouts();
  const { runId, amountMinor, state, sentAt, periodStart, periodEnd } = payout;
  assert.deepEqual(
    [runId, amountMinor, state, sentAt, periodStart, periodEnd],
    [run.body.id, 1600, 'pending', null, '2031-03-03', '2031-03-05'],
  );
  assert.deepEqual(await host.balance(), [0, 1600, 0]);
  assert.equal(await host.payOut(), undefined);

  assert.equal((await desk.sent(payout)).body.sentAt, NOW);
  assert.equal((await desk.sent(payout)).status, 200);
  assertRefused(await desk.failed(payout), 409, 'payout_sent');
  assert.deepEqual(await host.balance(), [0, 0, 1600]);
  assert.equal((await host.ok.get('/bank-account')).verified, true);
});

test('12.50 pays 10.00, while 12.49 waits and is carried forward', async () => {
  const [paid, waiting] = [await newHost(), await newHost()];
  await paid.earn(1250);
  await waiting.earn(1249);
  assert.equal((await paid.payOut()).amountMinor, 1000);
  assert.deepEqual(await waiting.balance(), [999, 0, 0]);
  assert.equal(await waitReasonOf(waiting), 'below_minimum');
  await waiting.earn(100);
  assert.equal((await waiting.payOut()).amountMinor, 1079);
});

test('earnings wait for a bank account, and each currency for its own minimum', async () => {
  const euros = await newHost({ account: null });
  const kronor = await newHost({ host: euros, currency: 'SEK', account: null });
  await euros.earn(2000);
  await kronor.earn(1000);
  assert.equal(await euros.payOut(), undefined);
  assert.equal(await waitReasonOf(euros), 'no_bank_account');
  await euros.ok.put('/bank-account', accountIn('DE'));
  await euros.payOut();
  assert.deepEqual(await euros.balance(), [0, 1600, 0]);
  assert.deepEqual(await kronor.balance(), [800, 0, 0]);
});

test('16.00 paid, 5.00 refunded and 20.00 earned pays 12.00', async () => {
  const host = await newHost();
  const session = await host.earn(2000);
  await desk.sent(await host.payOut());
  const [before] = await host.payouts();
  await host.refund(session, 500);
  assert.deepEqual(await host.balance(), [-400, 0, 1600]);
  assert.equal(await waitReasonOf(host), 'negative_balance');
  assert.equal(await host.payOut(), undefined);

  const later = await host.earn(2000);
  const { id, amountMinor } = await host.payOut();
  assert.equal(amountMinor, 1200);
  assert.deepEqual((await host.payouts())[1], before);
  assert.deepEqual((await host.ok.get(`/payouts/${id}`)).breakdown, {
    sessions: 1,
    capturedMinor: 2000,
    refundedMinor: 500,
    returnedMinor: 0,
    rates: [{ basisPoints: 2000, grossMinor: 1500, commissionMinor: 300 }],
    netMinor: 1200,
  });
  const { items } = await host.ok.get(`/payouts/${id}/lines`);
  assert.deepEqual(
    items.map((line) => [line.kind, line.amountMinor, line.plate]),
    [
      ['capture', 2000, later.plate],
      ['refund', -500, session.plate],
    ],
  );
});

test('one captured 20.00, one failed 20.00 and a refund of 5.00 pay 12.00', async () => {
  const host = await newHost();
  const session = await host.earn(2000);
  await setPayments(server, 'refuse');
  const answer = await confirm(await newDriver(server), { offerId: host.offerId });
  await setPayments(server, 'authorise');
  assertRefused(answer, 402, 'payment_refused');
  await host.refund(session, 500);
  assert.equal((await host.payOut()).amountMinor, 1200);
});

test('a failed payout returns its lines once, and runs side by side pay them once', async () => {
  const host = await newHost();
  await host.earn(2000);
  const payout = await host.payOut();
  await Promise.all([desk.failed(payout), desk.failed(payout)]);
  assert.deepEqual(await host.balance(), [1600, 0, 0]);
  assertRefused(await desk.sent(payout), 409, 'payout_failed');

  const made = await Promise.all([host.payOut(), host.payOut(), host.payOut()]);
  assert.equal(made.filter(Boolean).length, 1);
  await desk.failed(payout);
  assert.deepEqual(await host.balance(), [0, 1600, 0]);
  assert.equal((await host.ok.get(`/payouts/${payout.id}/lines`)).items.length, 1);
});

test('a payout that comes back stays sent, and is paid again without more commission', async () => {
  const host = await newHost();
  await host.earn(2000);
  const payout = await host.payOut();
  assertRefused(await desk.returned(payout), 409, 'payout_pending');
  await desk.sent(payout);
  await desk.returned(payout);
  const { state, returnedAt } = (await desk.returned(payout)).body;
  assert.deepEqual([state, returnedAt], ['sent', NOW]);
  assert.deepEqual(await host.balance(), [1600, 0, 0]);
  assert.equal((await host.ok.get('/bank-account')).verified, false);
  assert.equal((await host.payOut()).amountMinor, 1600);
});

test('a new IBAN is unverified, and holds unsent payouts until the operator has checked it', async () => {
  const host = await newHost();
  await host.earn(2000);
  await desk.sent(await host.payOut());
  await host.earn(2500);
  const payout = await host.payOut();
  const renamed = await host.ok.put('/bank-account', accountIn('DE', { holder: 'Full Name' }));
  assert.equal(renamed.verified, true);

  assert.equal((await host.ok.put('/bank-account', accountIn('NL'))).verified, false);
  const destinations = async () =>
    (await host.payouts()).map(({ held, holder, iban }) => [held, holder, iban]);
  assert.deepEqual(await destinations(), [
    [true, 'Full Name', IBANS.DE],
    [false, 'Test Host', IBANS.DE],
  ]);
  assertRefused(await desk.sent(payout), 409, 'payout_held');
  const [listed] = (await operator.ok.get('/operator/payouts?state=held')).items;
  assert.deepEqual([listed.id, listed.newAccount.iban], [payout.id, IBANS.NL]);

  await host.ok.put('/bank-account', accountIn('SE'));
  assertRefused(await desk.release(payout, { iban: IBANS.NL }), 409, 'iban_changed');
  await desk.release(payout, { iban: IBANS.SE });
  assert.deepEqual((await destinations())[0], [false, 'Test Host', IBANS.SE]);
});

test('the operator finds a payout by name, IBAN or reference', async () => {
  const host = await newHost({ account: accountIn('CH', { holder: 'Zürcher 100% AG' }) });
  await host.earn(2000);
  const { id } = await host.payOut();
  for (const q of ['zürcher 100%', 'ch93 0076', id, id.replaceAll('-', '').toUpperCase()]) {
    const { items } = await operator.ok.get(`/operator/payouts?q=${encodeURIComponent(q)}`);
    assert.deepEqual(
      items.map((payout) => payout.id),
      [id],
    );
  }
});

test("payouts are their own host's, and the back office is for operators", async () => {
  const [host, other] = [await newHost(), await server.newUser('Other')];
  await host.earn(2000);
  const { id } = await host.payOut();
  assertRefused(await other.get(`/payouts/${id}`), 404, 'not_found');
  assertRefused(await other.get(`/payouts/${id}/lines`), 404, 'not_found');
  for (const { method, path, access } of server.features.earnings.routes) {
    const address = path.replace(':id', id).replace(':currency', 'EUR');
    assertRefused(await server.api[method](address), 401, 'unauthorised');
    assert.equal(access === 'operator', path.startsWith('/operator/'));
    if (access) assertRefused(await host[method](address), 403, 'forbidden');
  }
  assertRefused(await desk.sent({ id: randomUUID() }), 404, 'not_found');
  assertRefused(await operator.get(`/operator/payout-runs/${randomUUID()}`), 404, 'not_found');
});

test('the ledger refuses changes, and reconciling finds books that were tampered with', async () => {
  const { db } = server;
  await assert.rejects(db.run('UPDATE ledger_lines SET amount_minor = 1'), /append-only/);
  await assert.rejects(db.run('DELETE FROM ledger_lines'), /append-only/);
  assert.deepEqual(await findLedgerFaults(db), []);

  const host = await newHost();
  const session = await host.earn(2000);
  const { id } = await host.payOut();
  await db.run('UPDATE sessions SET refunded_minor = 1, amount_minor = 1999 WHERE id = $1', [
    session.id,
  ]);
  await db.run('UPDATE payouts SET amount_minor = 1601 WHERE id = $1', [id]);
  await db.run('INSERT INTO unpaid_lines SELECT line_ids[1], host_id FROM payouts WHERE id = $1', [
    id,
  ]);
  assert.deepEqual(
    (await findLedgerFaults(db)).map((fault) => fault.check),
    ['ledger matches session', 'line is settled once', 'payout matches its lines'],
  );
});

// The weekly run, what the host is shown, and leaving: all of which move the clock.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { gridOf } from '@kerbwise/rules/availability';
import { parse } from 'csv-parse/sync';
import { findLedgerFaults } from '../../earnings/reconcile.js';
import { assertRefused } from '../support/client.js';
import { IBANS, accountIn, earningHost, payoutDesk } from '../support/earnings.js';
import { startTestServer } from '../support/server.js';
import { setPayments } from '../support/sessions.js';

const server = await startTestServer();
after(server.close);
const { setClock, db } = server;

async function hostAt(now, options) {
  await setClock(now);
  return earningHost(server, options);
}

const periodsOf = async (host) =>
  (await host.payouts()).map((each) => [each.amountMinor, each.periodStart, each.periodEnd]);

describe('the weekly run', () => {
  test('starts on Monday at 00:00 in Brussels, also when the clocks have changed', async () => {
    const host = await hostAt('2031-03-26T10:00:00Z');
    await host.earn(2000);
    assert.equal((await host.ok.get('/earnings/overview')).nextRunAt, '2031-03-30T22:00:00.000Z');
    await setClock('2031-03-30T21:59:59Z');
    assert.deepEqual(await periodsOf(host), []);
    await setClock('2031-03-30T22:00:00Z');
    assert.deepEqual(await periodsOf(host), [[1600, '2031-03-24', '2031-03-30']]);

    await host.earn(2000);
    await setClock('2031-04-06T21:59:59Z');
    assert.deepEqual(await host.balance(), [1600, 1600, 0]);
  });

  test('after a jump of weeks, pays once what had ended by the last Monday', async () => {
    const host = await hostAt('2031-05-07T10:00:00Z', {
      ratePerHourMinor: 2000,
      dailyCapMinor: 2000,
    });
    await host.startStay({ durationMinutes: 60 });
    await host.startStay({
      start: '2031-05-26T08:00:00Z',
      plannedEnd: '2031-05-26T09:00:00Z',
    });
    // As when another server, or a sweep already under way, gets to the run before the stays end.
    server.clock.set({ now: new Date('2031-05-27T10:00:00Z') });
    await server.features.earnings.sweep();
    await setClock('2031-05-27T10:00:00Z');
    assert.deepEqual(await periodsOf(host), [[1600, '2031-05-05', '2031-05-25']]);
    assert.deepEqual(await host.balance(), [1600, 1600, 0]);
  });

  test('passes the same Monday again after the clock was set back', async () => {
    const host = await hostAt('2031-05-21T10:00:00Z');
    await host.earn(2000);
    await setClock('2031-05-25T22:00:00Z');
    assert.deepEqual(await periodsOf(host), [[1600, '2031-05-19', '2031-05-25']]);
  });
});

describe("the host's figures", () => {
  test('weeks and spaces add up to the cent, and occupancy counts open hours and places', async () => {
    const availability = gridOf((day, hour) => hour >= 8 && hour < 18);
    const drive = await hostAt('2031-09-01T06:00:00Z', {
      title: 'Drive',
      capacity: 2,
      ratePerHourMinor: 100,
      availability,
    });
    const yard = await earningHost(server, { host: drive, title: 'Yard' });
    await drive.startStay({ durationMinutes: 7 * 60 });
    await yard.earn(667);
    await yard.earn(666);
    await setClock('2031-09-07T22:00:00Z');
    await yard.refund(await yard.earn(667), 100);

    const [figures] = (await drive.ok.get('/earnings/overview')).currencies;
    assert.deepEqual([figures.pendingMinor, figures.accruedMinor], [1626, 454]);
    assert.equal(figures.weeks.length, 12);
    assert.deepEqual(
      figures.weeks.slice(-3).map((week) => [week.monday, week.sessions, week.netMinor]),
      [
        ['2031-08-25', 0, 0],
        ['2031-09-01', 3, 1626],
        ['2031-09-08', 1, 454],
      ],
    );
    const [first, second] = figures.spaces;
    assert.equal(first.netMinor + second.netMinor, 1626 + 454);
    assert.deepEqual([second.title, second.parkedMinutes, second.occupancy], ['Drive', 420, 0.05]);
    const { breakdown } = await drive.ok.get('/earnings/accrued/EUR');
    assert.deepEqual([breakdown.capturedMinor, breakdown.refundedMinor], [667, 100]);
    assert.equal((await drive.ok.get('/earnings/accrued/EUR/lines?limit=1')).nextCursor, '1');
  });

  test('the statement goes by quarter and space, and a title stays text', async () => {
    const host = await hostAt('2031-12-31T22:59:00Z', { title: '=1+1', address: 'A; "B"' });
    const kronor = await earningHost(server, { host, currency: 'SEK', title: 'Ö', address: 'C' });
    await host.earn(1000);
    await setClock('2031-12-31T23:00:00Z');
    const session = await host.earn(2000);
    await kronor.earn(4500);
    await setClock('2032-04-01T08:00:00Z');
    await host.refund(session, 500);

    const statement = async (year) => {
      const { body, headers } = await host.get(`/earnings/statement?year=${year}`);
      assert.match(headers.get('content-type'), /^text\/csv/);
      return parse(body, { bom: true, from: 2 }).map((cells) => cells.join('|'));
    };
    assert.deepEqual(await statement(2032), [
      `2032|Q1|'=1+1|A; "B"|EUR|1|20.00|0.00|4.00|16.00`,
      '2032|Q1|Ö|C|SEK|1|45.00|0.00|9.00|36.00',
      `2032|Q2|'=1+1|A; "B"|EUR|0|0.00|5.00|-1.00|-4.00`,
      '2032|Total|||EUR|1|20.00|5.00|3.00|12.00',
      '2032|Total|||SEK|1|45.00|0.00|9.00|36.00',
    ]);
    assert.equal((await statement(2031)).at(-1), '2031|Total|||EUR|1|10.00|0.00|2.00|8.00');
    assert.deepEqual(await statement(2030), []);
    assert.deepEqual((await host.ok.get('/earnings/overview')).years, [2032, 2031]);
    assertRefused(await host.get('/earnings/statement?year=soon'), 422, 'invalid_input');
  });
});

describe('leaving', () => {
  const { earnings } = server.features;
  const blockersOf = (host) => db.transaction((tx) => earnings.deletionBlockers(tx, host.user.id));
  const erase = (host, options) =>
    db.transaction((tx) => earnings.eraseUser(tx, host.user.id, options));

  test('money owed either way blocks it, until it is paid or written off', async () => {
    const host = await hostAt('2032-05-05T10:00:00Z');
    const euros = (code, amountMinor, more) => [{ code, currency: 'EUR', amountMinor, ...more }];
    const session = await host.earn(2000);
    assert.deepEqual(await blockersOf(host), euros('earnings_owed', 1600, { forfeitable: false }));
    const payout = await host.payOut();
    assert.deepEqual(await blockersOf(host), euros('payout_pending', 1600));
    await payoutDesk(host.operator).sent(payout);
    assert.deepEqual(await blockersOf(host), []);
    await host.refund(session, 500);
    assert.deepEqual(await blockersOf(host), euros('earnings_debt', 400));

    const { items } = await host.operator.ok.get('/operator/host-debts');
    assert.equal(items.find((debt) => debt.hostId === host.user.id).amountMinor, 400);
    const writeOff = (amountMinor) =>
      host.operator.post(`/operator/host-debts/${host.user.id}/write-off`, {
        currency: 'EUR',
        amountMinor,
      });
    assertRefused(await writeOff(300), 409, 'debt_changed');
    assert.equal((await writeOff(400)).status, 204);
    assert.deepEqual(await blockersOf(host), []);
  });

  test('what a driver has yet to pay is shown apart, and can be given up', async () => {
    const host = await hostAt('2032-05-05T10:00:00Z', { minChargeMinor: 2000 });
    const { driver, id, start } = await host.startStay({ durationMinutes: 60 });
    await setPayments(server, 'refuse');
    await driver.ok.post(`/sessions/${id}/stop`, { endedAt: start });
    const [figures] = (await host.ok.get('/earnings/overview')).currencies;
    assert.deepEqual([figures.accruedMinor, figures.uncollectedMinor], [0, 1600]);
    assert.deepEqual(await blockersOf(host), [
      { code: 'earnings_owed', currency: 'EUR', amountMinor: 1600, forfeitable: true },
    ]);

    await setPayments(server, 'authorise');
    await driver.ok.post('/balance/pay', {});
    assert.deepEqual(await host.balance(), [1600, 0, 0]);
  });

  test('a last balance under the minimum is given up, and payouts keep only their totals', async () => {
    const account = accountIn('CH', { holder: 'Heidi Muster', bic: 'UBSWCHZH80A', town: 'Chur' });
    const host = await hostAt('2032-05-05T10:00:00Z', { account });
    const desk = payoutDesk(host.operator);
    await host.earn(2000);
    await desk.failed(await host.payOut(), { reason: 'Heidi closed the account' });
    const payout = await host.payOut();
    const before = (await desk.download(payout)).body;
    await desk.sent(payout);
    await host.earn(500);
    assert.equal((await blockersOf(host))[0].forfeitable, true);

    await erase(host, { forfeit: true });
    assert.deepEqual(await host.balance(), [0, 0, 1600]);
    const after = (await desk.download(payout)).body;
    const stored = await db.many(
      'SELECT * FROM payouts LEFT JOIN bank_accounts ON user_id = host_id',
    );
    const personal = new RegExp(`Heidi|Chur|UBSW|${IBANS.CH.slice(4)}`);
    assert.doesNotMatch(after + JSON.stringify(stored), personal);
    const totals = (xml) => xml.match(/<(MsgId|CtrlSum|InstdAmt|Dt)\b.*/g);
    assert.deepEqual(totals(after), totals(before));
    assert.deepEqual(await findLedgerFaults(db), []);
  });
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, describe, test } from 'node:test';
import { validateXML } from 'xmllint-wasm';
import { readTransfers, referenceOf, reportOn } from '../support/bankFiles.js';
import { assertRefused } from '../support/client.js';
import { IBANS, accountIn, earningHost, payoutDesk } from '../support/earnings.js';
import { openDataPath, withoutOpenData } from '../support/openData.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);
await server.setClock('2031-03-05T10:00:00Z');
const operator = await server.newOperator();
const desk = payoutDesk(operator);
const sample = (name) => readFileSync(openDataPath(`iso20022/${name}`), 'utf8');
const referencesIn = (xml) => readTransfers(xml).transfers.map(({ PmtId }) => PmtId.EndToEndId);

/** One run that pays 16.00 to a host for each of `options`. Each host has its `payout`. */
async function runFor(...options) {
  const hosts = [];
  for (const each of options) {
    hosts.push(await earningHost(server, { operator, ...each }));
    await hosts.at(-1).earn(2000);
  }
  const { payouts } = await operator.ok.post('/operator/payout-runs', {});
  const leftOver = payouts.filter(({ hostId }) => !hosts.some(({ user }) => user.id === hostId));
  // Lines that an earlier test left unpaid are kept out of this run's files.
  for (const payout of leftOver) await desk.sent(payout);
  return hosts.map((host) => ({
    ...host,
    payout: payouts.find(({ hostId }) => hostId === host.user.id),
  }));
}

async function assertValid(xml, schema) {
  const { errors } = await validateXML({ xml: [xml], schema: [sample(schema)] });
  assert.deepEqual(errors, []);
}

const statesOf = (hosts) => Promise.all(hosts.map(async (host) => (await host.payouts())[0].state));

describe('payout files', () => {
  test('a run has a file for each currency', async (t) => {
    const hosts = await runFor(
      { account: accountIn('DE', { holder: 'Иван Петров' }) },
      { account: accountIn('CH', { holder: 'Åsa & Björn', bic: 'UBSWCHZH80A', town: 'Zürich' }) },
      { account: accountIn('XK', { holder: '</Nm> "Łukasz" 🚗' }) },
      { account: accountIn('SE'), currency: 'SEK' },
      { account: accountIn('IS'), currency: 'ISK' },
      { account: accountIn('GB'), currency: 'GBP' },
    );
    const files = [];
    for (const index of [0, 3, 4, 5]) files.push((await desk.download(hosts[index].payout)).body);
    const [euros, kronor, kronur] = files.map(readTransfers);
    const transferTo = (index) =>
      euros.transfers.find(({ PmtId }) => PmtId.EndToEndId === referenceOf(hosts[index].payout));

    await t.test('that is valid by the schema', { skip: withoutOpenData }, async () => {
      for (const xml of files) await assertValid(xml, 'pain.001.001.09.xsd');
      const report = reportOn(files[0], { transfers: [[hosts[0].payout, 'RJCT', 'AC04']] });
      await assertValid(report, 'pain.002.001.10.xsd');
    });

    await t.test('with readable Latin names, and addresses in separate fields', () => {
      assert.deepEqual(transferTo(0).Cdtr, { Nm: 'Ivan Petrov' });
      assert.deepEqual(transferTo(1).Cdtr, {
        Nm: 'Asa + Bjorn',
        PstlAdr: { TwnNm: 'Zurich', Ctry: 'CH' },
      });
      assert.equal(transferTo(2).Cdtr.Nm, '/Nm Lukasz');
      assert.equal(transferTo(0).CdtrAgt, undefined);
      assert.equal(transferTo(1).CdtrAgt.FinInstnId.BICFI, 'UBSWCHZH80A');
      assert.deepEqual(euros.batches[0].Dbtr.PstlAdr, { TwnNm: 'Berlin', Ctry: 'DE' });
    });

    await t.test('as SEPA only for euros within its area, and with sums that agree', () => {
      const terms = ({ batches }) =>
        batches.map((b) => [b.PmtTpInf.SvcLvl.Cd, b.ChrgBr, b.NbOfTxs, b.CtrlSum]).sort();
      assert.deepEqual(terms(euros), [
        ['NURG', 'SHAR', '1', '16.00'],
        ['SEPA', 'SLEV', '2', '32.00'],
      ]);
      assert.deepEqual([euros.header.NbOfTxs, euros.header.CtrlSum], ['3', '48.00']);
      assert.deepEqual(terms(kronor), [['NURG', 'SHAR', '1', '16.00']]);
      assert.deepEqual(kronur.transfers[0].Amt.InstdAmt, { '#text': '1600', '@_Ccy': 'ISK' });
    });

    await t.test('that is the same at every download', async () => {
      await server.setClock('2031-03-06T10:00:00Z');
      await hosts[0].ok.put('/bank-account', accountIn('DE', { holder: 'Renamed' }));
      await desk.sent(hosts[1].payout);
      assert.equal((await desk.download(hosts[0].payout)).body, files[0]);
      assertRefused(await desk.download({ ...hosts[0].payout, currency: 'CHF' }), 404, 'not_found');
    });
  });

  test('without the paying account the refusal names the settings', async () => {
    const [{ payout }] = await runFor({});
    const before = { ...server.settings };
    Object.assign(server.settings, { payoutDebtorName: undefined, payoutDebtorIban: 'DE00123' });
    const answer = await desk.download(payout);
    Object.assign(server.settings, before);
    assertRefused(answer, 409, 'debtor_not_set');
    assert.match(answer.body.message, /PAYOUT_DEBTOR_NAME: Not set.*PAYOUT_DEBTOR_IBAN: /);
    assert.equal((await desk.files(payout))[0].id, null);
  });

  test('held, sent and failed payouts stay out, and a released one gets a second part', async () => {
    const [ready, held, sent, failed] = await runFor({}, {}, {}, {});
    await held.ok.put('/bank-account', accountIn('NL'));
    await desk.sent(sent.payout);
    await desk.failed(failed.payout);
    const first = (await desk.download(ready.payout)).body;
    assert.deepEqual(referencesIn(first), [referenceOf(ready.payout)]);
    assertRefused(await desk.download(ready.payout, 2), 409, 'nothing_to_pay');

    await desk.release(held.payout, { iban: IBANS.NL });
    const second = readTransfers((await desk.download(held.payout, 2)).body);
    assert.deepEqual(
      second.transfers.map(({ CdtrAcct }) => CdtrAcct.Id.IBAN),
      [IBANS.NL],
    );
    assert.notEqual(second.header.MsgId, readTransfers(first).header.MsgId);
    assert.equal((await desk.download(ready.payout)).body, first);
  });

  test('a payout in a downloaded file goes to a new IBAN only once the file is withdrawn', async () => {
    const [host] = await runFor({});
    const { payout } = host;
    const first = (await desk.download(payout)).body;
    await host.ok.put('/bank-account', accountIn('NL'));
    assertRefused(await desk.release(payout, { iban: IBANS.NL }), 409, 'payout_in_file');
    assert.equal((await desk.download(payout)).body, first);

    await desk.onFile((await desk.files(payout))[0], 'withdraw');
    assertRefused(await desk.download(payout, 1), 409, 'file_withdrawn');
    assertRefused(await desk.report(reportOn(first, { file: ['ACSC'] })), 409, 'file_withdrawn');
    await desk.release(payout, { iban: IBANS.NL });
    assert.match((await desk.download(payout)).body, new RegExp(IBANS.NL));
  });

  test('a file that paid the old IBAN does not verify the new one', async () => {
    const [host] = await runFor({});
    await desk.download(host.payout);
    await host.ok.put('/bank-account', accountIn('NL'));
    const [file] = await desk.files(host.payout);
    await desk.onFile(file, 'sent');
    assert.deepEqual(await host.balance(), [0, 0, 1600]);
    assert.equal((await host.ok.get('/bank-account')).verified, false);
    assertRefused(await desk.onFile(file, 'withdraw'), 409, 'file_at_bank');
  });

  test('a file is not handed out again with a payout that a later run pays', async () => {
    const [kept, failed] = await runFor({}, {});
    await desk.download(kept.payout);
    await desk.failed(failed.payout);
    assertRefused(await desk.download(kept.payout), 409, 'file_outdated');
    await desk.onFile((await desk.files(kept.payout))[0], 'withdraw');
    const { body } = await desk.download(kept.payout);
    assert.deepEqual(referencesIn(body), [referenceOf(kept.payout)]);
  });
});

describe('status reports', () => {
  async function filedRun(...options) {
    const hosts = await runFor(...options);
    return { hosts, xml: (await desk.download(hosts[0].payout)).body };
  }

  test('a settled file pays all but the transfer that it rejects, and only once', async () => {
    const { hosts, xml } = await filedRun({}, {});
    const report = reportOn(xml, {
      file: ['ACSC'],
      transfers: [[hosts[1].payout, 'RJCT', 'AC04']],
    });
    const { sent, failed } = (await desk.report(report)).body;
    assert.deepEqual([sent, failed, await statesOf(hosts)], [1, 1, ['sent', 'failed']]);
    assert.equal((await hosts[1].payouts())[0].failureCode, 'AC04');
    assert.equal((await desk.report(report)).body.unchanged, 2);
    assert.deepEqual(await hosts[1].balance(), [1600, 0, 0]);

    const { conflicts } = (await desk.report(reportOn(xml, { file: ['RJCT'] }))).body;
    assert.deepEqual(conflicts, [
      { payoutId: hosts[0].payout.id, holder: 'Test Host', result: 'failed' },
    ]);
    assert.deepEqual(await statesOf(hosts), ['sent', 'failed']);
  });

  test("a batch's status reaches its own payouts only", async () => {
    const { hosts, xml } = await filedRun({}, { account: accountIn('XK') });
    await desk.report(reportOn(xml, { file: ['PART'], batch: ['RJCT', 'AM04'] }));
    const [first] = referencesIn(xml);
    const expected = hosts.map(({ payout }) =>
      referenceOf(payout) === first ? 'failed' : 'pending',
    );
    assert.deepEqual(await statesOf(hosts), expected);
  });

  test('acceptance, a payee check and a refused second copy settle nothing', async () => {
    const { hosts, xml } = await filedRun({});
    const [{ payout }] = hosts;
    for (const [said, shown] of [
      [{ file: ['RCVC'], batch: ['RCVC'] }, 'RCVC'],
      [{ file: ['RVCM'], transfers: [[payout, 'RVNM']] }, 'RVNM'],
      [{ file: ['ACTC'] }, 'ACTC'],
      [{ batch: ['ACSP'] }, 'ACSP'],
      [{ file: ['RJCT', 'DU01'] }, 'DUPL'],
      [{ file: ['RJCT', 'AM05'], transfers: [[payout, 'RJCT']] }, 'DUPL'],
    ]) {
      assert.equal((await desk.report(reportOn(xml, said))).body.waiting, 1);
      const [listed] = (await operator.ok.get(`/operator/payouts?q=${payout.id}`)).items;
      assert.deepEqual([listed.state, listed.bankStatus], ['pending', shown]);
    }
    assertRefused(
      await desk.onFile((await desk.files(payout))[0], 'withdraw'),
      409,
      'file_at_bank',
    );
  });

  test('a malformed, oversized or foreign report changes nothing', async () => {
    const { hosts, xml } = await filedRun({});
    const [{ payout }] = hosts;
    const paid = [payout, 'ACSC'];
    const good = reportOn(xml, { transfers: [paid] });
    const foreign = [
      good.replace(readTransfers(xml).header.MsgId, 'f'.repeat(32)),
      good.replace('>16.00<', '>61.00<'),
      reportOn(xml, { transfers: [paid, [{ id: 'unknown' }, 'ACSC']] }),
      reportOn(xml, { transfers: [paid, [payout, 'RJCT']] }),
      ...(withoutOpenData ? [] : ['payee-check.sample', 'rejected.made']).map((name) =>
        sample(`pain.002.${name}.xml`),
      ),
    ];
    for (const body of foreign) assertRefused(await desk.report(body), 422, 'report_foreign');
    for (const body of ['', 'a;b', xml, good.slice(0, -20), '<a>'.repeat(1000), Buffer.alloc(9)]) {
      assertRefused(await desk.report(body), 422, 'report_unreadable');
    }
    assertRefused(await desk.report(good.padEnd(33 * 1024 * 1024)), 413, 'too_large');
    assert.deepEqual(await statesOf(hosts), ['pending']);
  });
});

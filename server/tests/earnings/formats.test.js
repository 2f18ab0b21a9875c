import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { readStatusReport } from '../../earnings/bank/statusReport.js';
import { bankText, writeTransfers } from '../../earnings/bank/transfers.js';
import { readTransfers, reportOn } from '../support/bankFiles.js';
import { accountIn } from '../support/earnings.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 200 });
const ID = /^(?!\/)(?!.*\/\/)[a-zA-Z0-9/\-?:().,'+ ]{1,35}(?<!\/)$/;

function fileFor(country, currency, fields) {
  const file = { id: randomUUID(), currency, createdAt: new Date('2031-03-02T23:00:01Z') };
  const period = { periodStart: '2031-02-24', periodEnd: '2031-03-02' };
  const payout = { id: randomUUID(), currency, amountMinor: 1600, ...period };
  const xml = writeTransfers({ ...file, debtor: accountIn(country, { town: 'Town' }) }, [
    { ...payout, ...accountIn(country), ...fields },
  ]);
  return { payout, xml, ...readTransfers(xml) };
}

test('names stay readable in Latin letters', () => {
  const names = {
    'Νίκος Παπαδόπουλος': 'Nikos Papadopoylos',
    'Søren Weiß-Đurić': 'Soren Weiss-Duric',
    'Siobhán O’Brien': "Siobhan O'Brien",
    'Jose\u0301 D´Souza ❤️ 🇪🇸': "Jose D'Souza",
    'Þóra\tJónsdóttir': 'Thora Jonsdottir',
  };
  for (const [name, latin] of Object.entries(names)) assert.equal(bankText(name, 70), latin);
  assert.equal(bankText('щ'.repeat(70), 70).length, 70);
});

test("any name, town and amount keep to the banks' characters, lengths and decimals", () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 70 });
  holds(text, text, fc.integer({ min: 1, max: 99_999_999_999 }), (holder, town, amountMinor) => {
    const { xml, header, batches, transfers } = fileFor('DE', 'EUR', { holder, town, amountMinor });
    const [{ Cdtr, PmtId, Amt, RmtInf }] = transfers;
    assert.match(xml, /^<\?xml[ -~\n]+$/);
    assert.match(Cdtr.Nm, /^[a-zA-Z0-9/\-?:().,'+ ]{1,70}$/);
    assert.match(Cdtr.PstlAdr.TwnNm, /^[a-zA-Z0-9/\-?:().,'+ ]{1,35}$/);
    for (const id of [header.MsgId, batches[0].PmtInfId, PmtId.EndToEndId]) assert.match(id, ID);
    assert.equal(Amt.InstdAmt['#text'], String(amountMinor).padStart(3, '0').replace(/..$/, '.$&'));
    assert.equal(RmtInf.Ustrd, 'Kerbwise payout 2031-02-24 to 2031-03-02');
  });
});

test("a file is dated in Brussels, and says so when the payer's BIC is not given", () => {
  const [batch] = fileFor('DE', 'EUR').batches;
  assert.equal(batch.ReqdExctnDt.Dt, '2031-03-03');
  assert.deepEqual(batch.DbtrAgt, { FinInstnId: { Othr: { Id: 'NOTPROVIDED' } } });
});

test('pounds within Britain go by sort code and account number', () => {
  const { batches, transfers } = fileFor('GB', 'GBP');
  assert.deepEqual([batches[0].PmtTpInf.SvcLvl.Cd, batches[0].ChrgBr], ['URGP', 'SHAR']);
  assert.deepEqual(transfers[0].CdtrAgt.FinInstnId.ClrSysMmbId, {
    ClrSysId: { Cd: 'GBDSC' },
    MmbId: '601613',
  });
  assert.deepEqual(transfers[0].CdtrAcct.Id, { Othr: { Id: '31926819' } });
});

const { xml, payout } = fileFor('DE', 'EUR');
const report = reportOn(xml, { file: ['PART'], transfers: [[payout, 'RJCT', 'AC04']] });
const read = (text, encoding) => readStatusReport(Buffer.from(text, encoding));

test('a report reads the same however the bank spelled it', () => {
  const expected = read(report);
  assert.deepEqual(expected.batches[0].transfers, [
    { reference: payout.id.replaceAll('-', ''), status: 'RJCT', codes: ['AC04'] },
  ]);
  for (const variant of [
    `\ufeff\r\n${report.replaceAll('\n', '\r\n')}`,
    report.replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:').replace('xmlns', 'xmlns:ns2'),
    report.replace('001.10', '001.03'),
    report.replace(/[0-9a-f]{32}/g, (id) => id.toUpperCase()),
    report.replace('RJCT', '\n  <![CDATA[RJCT]]> '),
    report.replace('<Document', '<Envelope><Document') + '</Envelope>',
  ]) {
    assert.deepEqual(read(variant), expected);
  }
  const inLatin1 = report.replace('</Rsn>', '</Rsn><AddtlInf>Konto aufgelöst</AddtlInf>');
  assert.deepEqual(read(inLatin1, 'latin1'), expected);
});

test('a report that is cut short anywhere is refused', () => {
  holds(fc.nat(report.length - 1), (length) => {
    assert.throws(() => read(report.slice(0, length)), { code: 'report_unreadable' });
  });
});

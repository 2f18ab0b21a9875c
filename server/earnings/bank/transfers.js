// Writes ISO 20022 pain.001.001.09, by the banks' rules, which are stricter than its schema.
import { bankCountry } from '@kerbwise/rules/iban';
import { decimalText } from '@kerbwise/rules/money';
import { PAYOUT_ZONE } from '@kerbwise/rules/payout';
import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { localDate } from '@kerbwise/rules/time';
import anyAscii from 'any-ascii';
import XMLBuilder from 'fast-xml-builder';
import { groupsOf, sumOf } from '../ledger.js';

/** Banks take eleven digits of an amount. */
export const MAX_TRANSFER_MINOR = 99_999_999_999;

const UNKNOWN = 'NOTPROVIDED';
const CHARGES = { SEPA: 'SLEV', URGP: 'SHAR', NURG: 'SHAR' };
const builder = new XMLBuilder({ format: true, ignoreAttributes: false });

/** Text in the characters that every bank takes: `Åsa & Björn` gives `Asa + Bjorn`. */
export function bankText(text, length) {
  const latin = anyAscii(text.replace(/[\p{So}\p{Sk}\p{Extended_Pictographic}]/gu, plainSymbol));
  const allowed = latin
    .replaceAll('&', '+')
    .replaceAll('`', "'")
    .replace(/[^a-zA-Z0-9/\-?:().,'+]+/g, ' ');
  return allowed.trim().slice(0, length).trimEnd() || UNKNOWN;
}

// Transliteration would spell a picture out as a word. An accent typed alone is an apostrophe.
const plainSymbol = (symbol) => ('`´'.includes(symbol) ? "'" : ' ');

/** An id within the 35 characters that a file allows. */
export const referenceOf = (id) => id.replaceAll('-', '');

/** SEPA for euros within its area, Faster Payments within Britain, else an ordinary transfer. */
function serviceLevel({ currency, debtor }, payout) {
  const banks = [debtor.iban, payout.iban].map(bankCountry);
  if (currency === 'EUR' && banks.every((bank) => bank.sepa)) return 'SEPA';
  return currency === 'GBP' && banks.every((bank) => bank.code === 'GB') ? 'URGP' : 'NURG';
}

/** The batches of a file as `{reference, level, payouts}`, one for each service level. */
export const batchesOf = (file, payouts) =>
  groupsOf(payouts, (payout) => serviceLevel(file, payout)).map((group, index) => ({
    reference: `${referenceOf(file.id)}-${index + 1}`,
    level: serviceLevel(file, group[0]),
    payouts: group,
  }));

/** The number of payouts and their sum, as a file and the bank's report on it state them. */
export const controlsOf = (payouts, currency) => ({
  NbOfTxs: payouts.length,
  CtrlSum: decimalText(sumOf(payouts, 'amountMinor'), currency),
});

const party = ({ holder, town, country }) => ({
  Nm: bankText(holder, 70),
  PstlAdr: town ? { TwnNm: bankText(town, 35), Ctry: country } : undefined,
});

// Faster Payments goes by the sort code and account number inside a British IBAN.
const account = ({ iban }, level) => ({
  Id: level === 'URGP' ? { Othr: { Id: iban.slice(14) } } : { IBAN: iban },
});

function agent({ iban, bic }, level) {
  if (level !== 'URGP') return bic ? { FinInstnId: { BICFI: bic } } : undefined;
  return { FinInstnId: { ClrSysMmbId: { ClrSysId: { Cd: 'GBDSC' }, MmbId: iban.slice(8, 14) } } };
}

const transfer = (payout, level) => ({
  PmtId: { EndToEndId: referenceOf(payout.id) },
  Amt: {
    InstdAmt: {
      '@_Ccy': payout.currency,
      '#text': decimalText(payout.amountMinor, payout.currency),
    },
  },
  CdtrAgt: agent(payout, level),
  Cdtr: party(payout),
  CdtrAcct: account(payout, level),
  RmtInf: {
    Ustrd: bankText(`${PRODUCT_NAME} payout ${payout.periodStart} to ${payout.periodEnd}`, 140),
  },
});

const batch = (file, { reference, level, payouts }) => ({
  PmtInfId: reference,
  PmtMtd: 'TRF',
  ...controlsOf(payouts, file.currency),
  PmtTpInf: { SvcLvl: { Cd: level } },
  ReqdExctnDt: { Dt: localDate(file.createdAt.getTime(), PAYOUT_ZONE) },
  Dbtr: party(file.debtor),
  DbtrAcct: account(file.debtor),
  DbtrAgt: agent(file.debtor) ?? { FinInstnId: { Othr: { Id: UNKNOWN } } },
  ChrgBr: CHARGES[level],
  CdtTrfTxInf: payouts.map((payout) => transfer(payout, level)),
});

/** `file` is `{id, currency, debtor, createdAt}`. */
export const writeTransfers = (file, payouts) =>
  builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: {
      '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09',
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: referenceOf(file.id),
          CreDtTm: `${file.createdAt.toISOString().slice(0, 19)}Z`,
          ...controlsOf(payouts, file.currency),
          InitgPty: { Nm: bankText(file.debtor.holder, 70) },
        },
        PmtInf: batchesOf(file, payouts).map((each) => batch(file, each)),
      },
    },
  });

// What a status report says about each payout of a file.
import { Refusal } from '../../http/refusal.js';
import { batchesOf, controlsOf, referenceOf } from './transfers.js';

const RESULTS = { ACSC: 'sent', ACCC: 'sent', RJCT: 'failed', CANC: 'failed' };
// A file handed in twice is rejected the second time, while the bank pays the first. Taking that
// for a failure would pay every host again.
const DUPLICATE = /^(AM05|DU0[1-5]|DUPL|RF01)$/i;
const DUPLICATE_STATUS = 'DUPL';

export const foreignReport = (cause) =>
  new Refusal(422, 'report_foreign', `Nothing was changed: ${cause}`);

function checkControls(report, file, payouts) {
  const { NbOfTxs, CtrlSum } = controlsOf(payouts, file.currency);
  const differs = (stated, own) => stated !== null && Number(stated) !== Number(own);
  if (differs(report.count, NbOfTxs) || differs(report.sum, CtrlSum)) {
    throw foreignReport(`the file has ${NbOfTxs} payouts of ${CtrlSum}, and the report disagrees.`);
  }
}

/** A statement that has no status, or no reasons for the same status, takes them from above. */
function inherit(statement, above) {
  const status = statement.status ?? above.status;
  const codes = status === above.status ? [...statement.codes, ...above.codes] : statement.codes;
  return { status, codes: [...new Set(codes)].slice(0, 20) };
}

function verdictOf({ status, codes }) {
  if (status === 'RJCT' && codes.some((code) => DUPLICATE.test(code))) {
    return { status: DUPLICATE_STATUS };
  }
  return { status, result: RESULTS[status], code: codes[0] };
}

/** Keeps the verdict that has a result. Two different results are the bank's to explain. */
function note(verdicts, subject, statement) {
  const [earlier, verdict] = [verdicts.get(subject), verdictOf(statement)];
  if (earlier?.result && verdict.result && earlier.result !== verdict.result) {
    throw foreignReport('the report calls the same payment both settled and rejected.');
  }
  if (!earlier?.result) verdicts.set(subject, verdict);
}

/**
 * `[{payout, status, result?, code?}]`. A transfer's own status comes before its batch's, and that
 * before the file's. Only a settled or rejected one has a `result`: a payee check never does.
 */
export function verdictsOf(report, file, payouts) {
  checkControls(report, file, payouts);
  const byReference = new Map(payouts.map((payout) => [referenceOf(payout.id), payout]));
  const batches = new Map(batchesOf(file, payouts).map((batch) => [batch.reference, batch]));
  const [ofTransfers, ofBatches] = [new Map(), new Map()];
  for (const stated of report.batches) {
    const batch = batches.get(stated.reference);
    // Banks may list transfers under a batch reference of their own, such as NOTPROVIDED.
    if (!batch && stated.transfers.length === 0) {
      throw foreignReport(`the file has no batch "${stated.reference}".`);
    }
    const statement = inherit(stated, report);
    if (batch) note(ofBatches, batch, statement);
    for (const transfer of stated.transfers) {
      const payout = byReference.get(transfer.reference);
      if (!payout) throw foreignReport(`the file has no payout "${transfer.reference}".`);
      note(ofTransfers, payout, inherit(transfer, statement));
    }
  }
  return [...batches.values()].flatMap((batch) =>
    batch.payouts.map((payout) => ({
      payout,
      ...(ofTransfers.get(payout) ?? ofBatches.get(batch) ?? verdictOf(report)),
    })),
  );
}

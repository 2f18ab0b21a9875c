// Stands in for the operator's bank: reads our pain.001 files, and writes pain.002 reports on them.
import { XMLParser } from 'fast-xml-parser';

const parser = new XMLParser({
  ignoreAttributes: false,
  parseTagValue: false,
  isArray: (name) => ['PmtInf', 'CdtTrfTxInf'].includes(name),
});

/** A file as `{header, batches, transfers}`, under the standard's own element names. */
export function readTransfers(xml) {
  const { GrpHdr: header, PmtInf: batches } = parser.parse(xml).Document.CstmrCdtTrfInitn;
  return { header, batches, transfers: batches.flatMap((batch) => batch.CdtTrfTxInf) };
}

export const referenceOf = (payout) => payout.id.replaceAll('-', '');

const element = (name, content) => (content ? `<${name}>${content}</${name}>\n` : '');
const statusOf = (name, [status, code] = []) =>
  element(name, status) + element('StsRsnInf', element('Rsn', element('Cd', code)));

/**
 * A report on a file. `file` and `batch`, which is about the first batch, are `[status, code?]`,
 * and `transfers` are `[payout, status, code?]`.
 */
export function reportOn(xml, { file, batch, transfers = [] }) {
  const { header, batches } = readTransfers(xml);
  const listed = transfers.map(([payout, ...status]) =>
    element(
      'TxInfAndSts',
      element('OrgnlEndToEndId', referenceOf(payout)) + statusOf('TxSts', status),
    ),
  );
  const details = statusOf('PmtInfSts', batch) + listed.join('');
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:pain.002.001.10"><CstmrPmtStsRpt>
<GrpHdr><MsgId>STATUS-1</MsgId><CreDtTm>${header.CreDtTm}</CreDtTm></GrpHdr>
<OrgnlGrpInfAndSts>
<OrgnlMsgId>${header.MsgId}</OrgnlMsgId><OrgnlMsgNmId>pain.001.001.09</OrgnlMsgNmId>
<OrgnlNbOfTxs>${header.NbOfTxs}</OrgnlNbOfTxs><OrgnlCtrlSum>${header.CtrlSum}</OrgnlCtrlSum>
${statusOf('GrpSts', file)}</OrgnlGrpInfAndSts>
${details && element('OrgnlPmtInfAndSts', element('OrgnlPmtInfId', batches[0].PmtInfId) + details)}
</CstmrPmtStsRpt></Document>`;
}

// Reads ISO 20022 pain.002, the bank's report on a file. Versions 03 and 10 share these names.
import { SaxesParser } from 'saxes';
import { Refusal } from '../../http/refusal.js';

export const MAX_REPORT_BYTES = 32 * 1024 * 1024;
const MAX_DEPTH = 40;
const MAX_TEXT = 140;
const NAMESPACE = /pain\.002\.001\.\d+/;

// The elements that matter, below the element that holds them. Everything else is passed over.
const WANTED = {
  CstmrPmtStsRpt: ['OrgnlGrpInfAndSts', 'OrgnlPmtInfAndSts'],
  OrgnlGrpInfAndSts: ['OrgnlMsgId', 'OrgnlNbOfTxs', 'OrgnlCtrlSum', 'GrpSts', 'StsRsnInf'],
  OrgnlPmtInfAndSts: ['OrgnlPmtInfId', 'PmtInfSts', 'StsRsnInf', 'TxInfAndSts'],
  TxInfAndSts: ['OrgnlEndToEndId', 'TxSts', 'StsRsnInf'],
  StsRsnInf: ['Rsn'],
  Rsn: ['Cd', 'Prtry'],
};

const unreadable = (cause) =>
  new Refusal(422, 'report_unreadable', `This is not a readable pain.002 report: ${cause}`);

function readReports(xml) {
  const parser = new SaxesParser({ xmlns: true });
  const reports = [];
  const open = [];
  parser.on('error', (error) => {
    throw unreadable(`it is not well-formed XML in UTF-8 (${error.message.slice(0, MAX_TEXT)})`);
  });
  parser.on('opentag', ({ local: name, uri }) => {
    if (open.length >= MAX_DEPTH) throw unreadable(`it is nested over ${MAX_DEPTH} deep.`);
    const parent = open.at(-1);
    const isReport = name === 'CstmrPmtStsRpt' && NAMESPACE.test(uri);
    const wanted = isReport || WANTED[parent?.name]?.includes(name);
    const element = wanted ? { name, text: '', children: [] } : null;
    if (element) (isReport ? reports : parent.children).push(element);
    open.push(element);
  });
  const addText = (text) => {
    const element = open.at(-1);
    if (element && !WANTED[element.name]) element.text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => open.pop());
  parser.write(xml).close();
  return reports;
}

const all = (element, name) => element.children.filter((child) => child.name === name);
const textOf = (element, name) => all(element, name)[0]?.text.trim().slice(0, MAX_TEXT) || null;

function statementOf(element, referenceName, statusName) {
  const reasons = all(element, 'StsRsnInf').flatMap((info) => all(info, 'Rsn'));
  const status = textOf(element, statusName)?.toUpperCase() ?? null;
  if (status && !/^[A-Z]{4}$/.test(status)) throw unreadable(`"${status}" is not a status.`);
  return {
    // Some banks give references back in capitals.
    reference: textOf(element, referenceName)?.toLowerCase() ?? '',
    status,
    codes: reasons.flatMap((reason) => textOf(reason, 'Cd') ?? textOf(reason, 'Prtry') ?? []),
  };
}

/**
 * Gives `{reference, status, codes}` for the file, with its `count`, `sum` and `batches`. Each batch
 * has the same three, and `transfers` that have them too.
 */
export function readStatusReport(bytes) {
  const xml = new TextDecoder().decode(bytes).trimStart();
  if (!xml) throw unreadable('the file is empty.');
  const reports = readReports(xml);
  if (reports.length === 0) throw unreadable('it holds no payment status report.');
  if (reports.length > 1) throw unreadable('it holds several reports. Upload one at a time.');
  const [group] = all(reports[0], 'OrgnlGrpInfAndSts');
  if (!group) throw unreadable('it names no payout file.');
  return {
    ...statementOf(group, 'OrgnlMsgId', 'GrpSts'),
    count: textOf(group, 'OrgnlNbOfTxs'),
    sum: textOf(group, 'OrgnlCtrlSum'),
    batches: all(reports[0], 'OrgnlPmtInfAndSts').map((batch) => ({
      ...statementOf(batch, 'OrgnlPmtInfId', 'PmtInfSts'),
      transfers: all(batch, 'TxInfAndSts').map((transfer) =>
        statementOf(transfer, 'OrgnlEndToEndId', 'TxSts'),
      ),
    })),
  };
}

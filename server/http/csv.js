import { stringify } from 'csv-stringify/sync';

// What a spreadsheet would run as a formula. A plain negative number is left as it is.
const FORMULA = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r＝＋－＠]/;
const asText = (text) => (FORMULA.test(text) ? `'${text}` : text);

/** Rows of cells as CSV in which text stays text. Pass `bom: false` for a part after the first. */
export const toCsv = (rows, { bom = true } = {}) =>
  stringify(rows, {
    bom,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: asText },
  });

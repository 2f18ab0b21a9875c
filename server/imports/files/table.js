// Reads CSV as spreadsheets save it: any separator, with a title above the header or empty rows.
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { UsageError } from '../../usageError.js';

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_TO_FIND_HEADER = 30;
const OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1_000_000,
};

/** A column's name without case, spaces or punctuation: `Rate per hour` is `rate_per_hour`. */
export const columnKey = (name) =>
  name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\d@]/gu, '');

/** The row, and the separator, that show the most of the wanted columns. */
function findHeader(head, wanted) {
  const options = { ...OPTIONS, to: ROWS_TO_FIND_HEADER, skip_records_with_error: true };
  const candidates = SEPARATORS.flatMap((delimiter) =>
    parseAll(head, { ...options, delimiter }).map((names, index) => {
      const keys = names.map(columnKey);
      const found = wanted.filter((name) => keys.includes(columnKey(name))).length;
      return { delimiter, names, keys, row: index + 1, found };
    }),
  );
  return candidates.sort((a, b) => b.found - a.found || b.names.length - a.names.length)[0];
}

function checkHeader({ names = [], keys = [] } = {}, { wanted, required }) {
  const count = (name) => keys.filter((key) => key === columnKey(name)).length;
  const missing = required.filter((name) => count(name) === 0);
  if (missing.length > 0) {
    const seen = JSON.stringify(names.join(', ').slice(0, 200));
    throw new UsageError(
      `These columns are missing: ${missing.join(', ')}. The header is ${seen}.`,
    );
  }
  const twice = wanted.find((name) => count(name) > 1);
  if (twice) throw new UsageError(`The column ${twice} is there twice.`);
}

/**
 * Gives the header's `names`, and `rows`, which yields `{at, cell(name)}` or `{at, fault}`.
 * Rows are numbered as a spreadsheet shows them.
 */
export function openTable(file, columns) {
  if (file.container !== 'text') throw new UsageError('This is not a CSV file.');
  if (file.head.includes('\0')) {
    throw new UsageError('The text is not UTF-8. In a spreadsheet, save it as "CSV UTF-8".');
  }
  const header = findHeader(file.head, columns.wanted);
  checkHeader(header, columns);
  const width = header.keys.findLastIndex(Boolean) + 1;
  const positions = new Map(
    columns.wanted.map((name) => [name, header.keys.indexOf(columnKey(name))]),
  );

  let endsWithNewline;
  async function* text() {
    for await (const chunk of file.text()) {
      if (chunk) endsWithNewline = /[\r\n]/.test(chunk.at(-1));
      yield chunk;
    }
  }

  async function* rows() {
    let row = 0;
    let firstShortRow;
    try {
      const records = pipeline(text, parse({ ...OPTIONS, delimiter: header.delimiter }), () => {});
      for await (const cells of records) {
        if (++row <= header.row) continue;
        const filled = cells.findLastIndex((cell) => cell.trim()) + 1;
        if (filled === 0 || isHeaderAgain(cells, header.names)) continue;
        if (cells.length < width) firstShortRow ??= row;
        const at = `row ${row}`;
        if (filled > width) yield { at, fault: 'more cells than the header has columns' };
        else yield { at, cell: (name) => cells[positions.get(name)]?.trim() ?? '' };
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      throw new UsageError(`The CSV is cut off or malformed. ${error.message.slice(0, 200)}`);
    }
    // Some programs leave out empty cells at the end of every row, so only a lone one is a sign.
    if (firstShortRow === row && !endsWithNewline) {
      throw new UsageError(`The file is cut off: it ends in the middle of row ${row}.`);
    }
  }

  return { names: header.names.filter(Boolean), rows: rows() };
}

const isHeaderAgain = (cells, names) => names.every((name, index) => cells[index] === name);

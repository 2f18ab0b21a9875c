// CSV in our own columns, or in any others through a mapping.
import { UsageError } from '../../../usageError.js';
import { columnKey, openTable } from '../../files/table.js';
import { columnsOf, mapRow } from '../../mapping/rows.js';

export async function* readMappedTable(file, mapping) {
  if (!mapping.columns.lat && !mapping.columns.position) {
    throw new UsageError('The mapping of a CSV file needs columns.position, or lat and lng.');
  }
  const columns = columnsOf(mapping);
  const { names, rows } = openTable(file, columns);
  if (mapping.own) {
    const known = columns.wanted.map(columnKey);
    for (const name of names.filter((one) => !known.includes(columnKey(one)))) {
      yield { at: name, note: 'a column that is not one of ours was not read' };
    }
  }
  for await (const row of rows) yield row.fault ? row : mapRow(mapping, row);
}

export const csv = {
  title: 'CSV in our own columns, or in a city’s with --mapping',
  takesMapping: true,
  read: (file, source, mapping) => readMappedTable(file, mapping),
};

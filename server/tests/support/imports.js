// Imports files into a test server's database, as the command does.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadMapping } from '../../imports/mapping/schema.js';
import { importFiles } from '../../imports/run.js';

/**
 * Imports by `{format, mapping?, date?}` into anything with a `db`, such as a server from
 * `startTestServer`, and gives each file's report:
 * `await importInto(server, { format: 'bnls' }, openDataPath('official/fr/bnls.csv'))`.
 */
export async function importInto({ db }, { format, mapping: name, date }, ...paths) {
  const mapping = name && (await loadMapping(name, process.cwd()));
  const options = { format: format ?? mapping.format, mapping, date, now: new Date() };
  return (await importFiles(db, paths, options)).map(({ report }) => report);
}

let folder;

/** Writes a file that lasts until the process ends, and gives its path. */
export function scratchFile(name, content) {
  if (!folder) {
    folder = mkdtempSync(path.join(tmpdir(), 'imports-'));
    process.once('exit', () => rmSync(folder, { recursive: true }));
  }
  const file = path.join(folder, name);
  writeFileSync(file, content);
  return file;
}

/** Differs once any row of what imports write has been added, removed or written again. */
export function fingerprint({ db }) {
  const tables = ['locations', 'location_records', 'offers', 'providers', 'places', 'place_keys'];
  const sums = tables.map(
    (table) => `(SELECT count(*) || ' ' || sum(xmin::text::bigint) FROM ${table}) AS ${table}`,
  );
  return db.one(`SELECT ${sums.join(', ')}`);
}

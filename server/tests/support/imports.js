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

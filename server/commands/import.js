// Imports open data: `npm run import -- --format osm FILE…`.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openDatabase } from '../db/index.js';
import { FORMATS } from '../imports/formats/index.js';
import { loadMapping, shippedMappings } from '../imports/mapping/schema.js';
import { formatReport } from '../imports/report.js';
import { importFiles } from '../imports/run.js';
import { readDay } from '../imports/values.js';
import { createLog } from '../log.js';
import { readSettings } from '../settings.js';
import { UsageError } from '../usageError.js';
import { runCommand } from './run.js';

const PROGRESS_MS = 2000;
const OPTIONS = {
  format: { type: 'string' },
  mapping: { type: 'string' },
  date: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

const USAGE = `Usage: npm run import -- --format FORMAT [--mapping FILE] [--date YYYY-MM-DD] FILE…

Imports all the files, which may be gzipped, or else changes nothing.

Formats:
${Object.entries(FORMATS)
  .map(([name, { title }]) => `  ${name.padEnd(10)}${title}`)
  .join('\n')}

  --mapping  a file that describes the columns, or one of those shipped:
             ${shippedMappings().join(', ')}
  --date     the day of the data, shown beside its prices; by default what the file says`;

async function readOptions(values, folder) {
  const mapping = values.mapping && (await loadMapping(values.mapping, folder));
  const format = values.format?.toLowerCase() ?? mapping?.format;
  if (!Object.hasOwn(FORMATS, format)) {
    throw new UsageError(
      `--format must be one of: ${Object.keys(FORMATS).join(', ')}.\n\n${USAGE}`,
    );
  }
  if (mapping && !FORMATS[format].takesMapping) {
    throw new UsageError(`--format ${format} takes no --mapping.`);
  }
  const { date } = values;
  if (date !== undefined && (readDay(date) !== date || Date.parse(date) > Date.now() + 864e5)) {
    throw new UsageError('--date must be a day that has come, written like 2026-03-31.');
  }
  return { format, mapping: mapping || undefined, date };
}

function progressPrinter() {
  let printedAt = Date.now();
  return ({ path: file, fraction, carParks, places }) => {
    if (Date.now() - printedAt < PROGRESS_MS) return;
    printedAt = Date.now();
    const percent = Math.floor(fraction * 100) || 0;
    console.error(`${path.basename(file)}: ${percent} %, ${carParks} car parks, ${places} places`);
  };
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  // npm runs a script in the project's root, and says where the user was.
  const folder = process.env.INIT_CWD ?? process.cwd();
  const options = await readOptions(values, folder);
  if (positionals.length === 0) throw new UsageError(`Name a file to import.\n\n${USAGE}`);
  const paths = positionals.map((name) => path.resolve(folder, name));

  const settings = readSettings(process.env);
  console.error(`Importing ${paths.length === 1 ? paths[0] : `${paths.length} files`}…`);
  const db = await openDatabase(settings, createLog(settings));
  try {
    const results = await importFiles(db, paths, {
      ...options,
      now: new Date(),
      onProgress: progressPrinter(),
      onWait: () => console.error('Waiting for another import to end…'),
    });
    console.log(results.map(formatReport).join('\n\n'));
  } finally {
    await db.close();
  }
});

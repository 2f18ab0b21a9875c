// The health and age of the imported sources, for operators. Importing itself is a command.
import path from 'node:path';
import { DAY_MINUTES, MINUTE_MS } from '@kerbwise/rules/time';
import { z } from 'zod';
import { commonestFirst, totalOf } from './report.js';

const STALE_AFTER_DAYS = 180;
const FAULTY_SHARE = 0.05;
const MAX_FILES_SHOWN = 100;

const reasons = z.array(
  z.object({ reason: z.string(), count: z.int(), examples: z.array(z.string()) }),
);
const healthSchema = z.enum(['faulty', 'stale', 'undated', 'fresh']);
const fileSchema = z.object({
  name: z.string(),
  dataDate: z.iso.date().nullable(),
  importedAt: z.iso.datetime(),
  ageDays: z.int(),
  health: healthSchema,
  carParks: z.int(),
  priced: z.int(),
  places: z.int(),
  leftOut: reasons,
  faults: reasons,
  doubts: reasons,
});
const sourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  url: z.string().nullable(),
  licence: z.string().nullable(),
  carParks: z.int(),
  prices: z.int(),
  importedAt: z.iso.datetime(),
  ageDays: z.int(),
  health: healthSchema,
  files: z.array(fileSchema),
});

function healthOf({ dataDate, report }, ageDays) {
  const faults = totalOf(report.faults);
  if (faults > FAULTY_SHARE * (faults + Math.max(report.carParks, report.places))) return 'faulty';
  if (ageDays > STALE_AFTER_DAYS) return 'stale';
  return dataDate ? 'fresh' : 'undated';
}

function describeFile(file, now) {
  const { dataDate, importedAt, report } = file;
  const ageMs = now - new Date(dataDate ?? importedAt);
  const ageDays = Math.max(0, Math.floor(ageMs / (DAY_MINUTES * MINUTE_MS)));
  return {
    name: path.basename(file.path),
    dataDate,
    importedAt,
    ageDays,
    health: healthOf(file, ageDays),
    carParks: report.carParks,
    priced: report.priced,
    places: report.places,
    leftOut: commonestFirst(report.leftOut),
    faults: commonestFirst(report.faults),
    doubts: commonestFirst(report.doubts),
  };
}

export function createSources({ db, clock }) {
  /** A source is as old, and as healthy, as its worst file. */
  async function listSources() {
    const sources = await db.many('SELECT * FROM import_sources ORDER BY lower(name), id');
    const stored = await db.many(
      `SELECT source_id, path, data_date, imported_at, report FROM import_files
       ORDER BY imported_at DESC, path`,
    );
    return sources.map((source) => {
      const own = stored.filter((file) => file.sourceId === source.id);
      const files = own.map((file) => describeFile(file, clock.now()));
      return {
        ...source,
        importedAt: files[0].importedAt,
        ageDays: Math.max(...files.map((file) => file.ageDays)),
        health: healthSchema.options.find((health) => files.some((one) => one.health === health)),
        files: files.slice(0, MAX_FILES_SHOWN),
      };
    });
  }

  return {
    routes: [
      {
        method: 'get',
        path: '/operator/sources',
        summary: 'The imported sources, with their age, health and latest reports',
        access: 'operator',
        response: z.array(sourceSchema),
        handle: listSources,
      },
    ],
  };
}

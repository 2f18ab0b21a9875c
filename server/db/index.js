import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { UsageError } from '../usageError.js';
import { startEmbedded } from './embedded.js';
import { createHandle } from './handle.js';

const CONNECTION_WAIT_MS = 30_000;
const VACUUM_EVERY_MS = 30 * 60_000;
const { INT8, NUMERIC, DATE } = pg.types.builtins;
const PARSERS = { [INT8]: Number, [NUMERIC]: Number, [DATE]: String };
const types = {
  getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

function migrate(dbClient) {
  return runner({
    dbClient,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log() {},
  });
}

/** Opens PostgreSQL at `databaseUrl`, or else the embedded engine in `dataDir`, fully migrated. */
export async function openDatabase({ databaseUrl, dataDir, databasePoolSize }, log) {
  const embedded = databaseUrl ? null : await startEmbedded(dataDir);
  const pool = new pg.Pool({
    types,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    ...(embedded?.poolOptions ?? { connectionString: databaseUrl, max: databasePoolSize }),
  });
  // A lost connection fails its own queries and is replaced; unheard, it would end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));

  // The embedded engine never vacuums by itself, and partners' offers are rewritten all day.
  const vacuum = () => db.run('VACUUM').catch((error) => log.warn({ err: error }, 'vacuum failed'));
  const vacuuming = embedded && setInterval(vacuum, VACUUM_EVERY_MS).unref();

  const db = {
    ...createHandle(pool),
    embedded: Boolean(embedded),
    async close() {
      clearInterval(vacuuming);
      await pool.end();
      await embedded?.stop();
    },
  };
  try {
    await db.withClient(migrate);
  } catch (error) {
    await db.close();
    throw new UsageError(`The database cannot be opened: ${error.message || error.code}`);
  }
  return db;
}

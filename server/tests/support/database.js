import { randomUUID } from 'node:crypto';
import pg from 'pg';

const ADMIN_URL = process.env.TEST_DATABASE_URL;

/** Pass as `{skip}` to a test that needs a real PostgreSQL. */
export const withoutPostgres = !ADMIN_URL && 'needs PostgreSQL: TEST_DATABASE_URL is not set';

async function asAdmin(statement) {
  const client = new pg.Client(ADMIN_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database, as settings: on PostgreSQL if the tests were given one, else in memory. */
export async function emptyDatabase() {
  if (!ADMIN_URL) return { env: { DATA_DIR: ':memory:' }, async drop() {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await asAdmin(`CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(ADMIN_URL), { pathname: name });
  return {
    env: { DATABASE_URL: url.href },
    drop: () => asAdmin(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Every table's rows as text, by table name, all read at one moment. `bytea` comes as hex. */
export async function dumpTables(db, leftOut = []) {
  const tables = await db.many("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const reads = tables
    .filter(({ tablename }) => !leftOut.includes(tablename))
    .map(
      ({ tablename }) => `SELECT '${tablename}' AS name,
        coalesce(string_agg(r::text, E'\\n' ORDER BY r::text), '') AS rows FROM "${tablename}" r`,
    );
  const dumps = await db.many(reads.join(' UNION ALL '));
  return Object.fromEntries(dumps.map(({ name, rows }) => [name, rows]));
}

// Tells this server what has changed in the catalogue, whoever wrote it. Triggers log each change
// with its transaction id, and a look compares those with the snapshot of the last look, so a
// transaction that commits late is never missed.

// Changes are kept for much longer than this. A server that has not looked for so long starts afresh.
const MAX_GAP_MS = 60_000;
const KEPT_FOR = '10 minutes';

const CHANGES_SINCE = `
  SELECT pg_current_snapshot()::text AS snapshot, (
    SELECT json_agg(cells) FROM catalogue_changes
    WHERE xid BETWEEN pg_snapshot_xmax($1) AND pg_snapshot_xmax(pg_current_snapshot())
      OR xid = ANY(array(SELECT pg_snapshot_xip($1)))
  ) AS changes`;

export function watchChanges({ db }) {
  const listeners = [];
  let last = null;
  let running = Promise.resolve();
  let waiting = null;

  async function look() {
    waiting = null;
    const at = Date.now();
    const { snapshot, changes } =
      last && at - last.at < MAX_GAP_MS
        ? await db.one(CHANGES_SINCE, [last.snapshot])
        : { ...(await db.one('SELECT pg_current_snapshot()::text AS snapshot')), changes: [null] };
    last = { snapshot, at };
    if (!changes) return;
    const cells = changes.includes(null) ? null : changes.flat();
    for (const listener of listeners) listener(cells);
  }

  return {
    /** `listener(cells)` is told the cells that changed, or null if anything may have. */
    onChange: (listener) => listeners.push(listener),

    /** Resolves once the listeners know all that was committed before the call. Callers share looks. */
    catchUp() {
      waiting ??= running = running.then(look, look);
      return waiting;
    },

    /** A change's age counts from when it was first seen committed, however long it took to write. */
    async prune() {
      await db.run(`DELETE FROM catalogue_changes WHERE ctid = ANY(array(
        SELECT ctid FROM catalogue_changes WHERE seen_at < now() - interval '${KEPT_FOR}'
        FOR UPDATE SKIP LOCKED))`);
      await db.run(`UPDATE catalogue_changes SET seen_at = now() WHERE ctid = ANY(array(
        SELECT ctid FROM catalogue_changes WHERE seen_at IS NULL FOR UPDATE SKIP LOCKED))`);
    },
  };
}

// Files in our own columns are one source, but each numbers its rows as it likes: `1` in one file
// and `1` in another city's are two car parks.
import { distanceM } from '@kerbwise/rules/geo';

export const SAME_PLACE_M = 500;
const SAME_NAME_M = 20_000;

function isSame(row, stored) {
  const metres = distanceM(row, stored);
  return metres <= SAME_PLACE_M || (metres <= SAME_NAME_M && row.name === stored.name);
}

/** Gives a function that changes the ref of each row whose id belongs to a car park elsewhere. */
export function createRefChooser(tx, sourceId) {
  const changed = new Map();
  return async (firstRows, allRows) => {
    const stored = await tx.many(
      `SELECT id, taken.* FROM unnest($2::text[]) AS id, LATERAL (
         SELECT ref, lat, lng, facts->>'name' AS name FROM location_records
         WHERE ref >= id AND ref < id || E'\\n' AND source_id = $1 OFFSET 0) taken`,
      [sourceId, firstRows.map((row) => row.ref)],
    );
    const byId = new Map();
    for (const one of stored) byId.set(one.id, [...(byId.get(one.id) ?? []), one]);
    for (const row of firstRows) {
      const taken = byId.get(row.ref);
      if (!taken) continue;
      // No id holds a tab, so the new ref is nobody's, and sorts right behind the id.
      const ref = taken.find((one) => isSame(row, one))?.ref ?? `${row.ref}\t${taken.length}`;
      if (ref !== row.ref) changed.set(row.ref, ref);
    }
    for (const row of allRows) row.ref = changed.get(row.ref) ?? row.ref;
  };
}

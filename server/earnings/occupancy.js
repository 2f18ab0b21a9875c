import { openSpans } from '@kerbwise/rules/availability';
import { MINUTE_MS } from '@kerbwise/rules/time';

const SPACES = `
  SELECT id, title, currency, type, timezone, capacity, availability, blocked_dates, event_start,
         event_end, status, created_at, deleted_at,
         (SELECT coalesce(extract(epoch FROM sum(least(actual_end, $3) - greatest(start, $2))), 0)
          FROM sessions
          WHERE space_id = spaces.id AND state = 'ended' AND start < $3 AND actual_end > $2
         ) AS parked_seconds
  FROM spaces WHERE host_id = $1 ORDER BY number`;

/**
 * A host's spaces with the share of their open time and places that was parked in, between two
 * instants. Open time goes by the present grid, from when the space was added; with none, it is null.
 */
export async function spacesWithOccupancy(db, hostId, from, to) {
  return (await db.many(SPACES, [hostId, from, to])).map((space) => {
    const spans = openSpans(
      space,
      Math.max(from, space.createdAt),
      Math.min(to, space.deletedAt ?? to),
    );
    const offeredMs = space.capacity * spans.reduce((sum, s) => sum + s.endMs - s.startMs, 0);
    const parkedMs = space.parkedSeconds * 1000;
    return {
      ...space,
      parkedMinutes: Math.round(parkedMs / MINUTE_MS),
      occupancy: offeredMs > 0 ? Math.min(1, parkedMs / offeredMs) : null,
    };
  });
}

// 4.8 km/h along streets that are a quarter longer than the straight line.
export const WALK_METRES_PER_MINUTE = 64;

/** About how long it takes to walk to a point so many metres away in a straight line. */
export const walkMinutes = (metres) => Math.max(1, Math.round(metres / WALK_METRES_PER_MINUTE));

/** Beyond this nobody walks, and the distance says more than the time. */
export const isWalkable = (metres) => walkMinutes(metres) <= 30;

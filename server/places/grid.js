/** Squares of `1 / perDegree` degrees, each with a number. */
export function createGrid(perDegree) {
  const columns = 360 * perDegree + 1;
  const cellOf = ({ lat, lng }) =>
    Math.floor((lat + 90) * perDegree) * columns + Math.floor((lng + 180) * perDegree);
  return {
    cellOf,
    /** The cell of a point and those within `rings` cells of it. */
    cellsAround(point, rings = 1) {
      const steps = Array.from({ length: 2 * rings + 1 }, (_, index) => index - rings);
      const centre = cellOf(point);
      return steps.flatMap((north) => steps.map((east) => centre + north * columns + east));
    },
  };
}

// These three are stored with imported places, so a change needs a migration.
/** About 28 km: how far "near" reaches in a search. */
export const SEARCH_GRID = createGrid(4);
/** About 5 km: the pieces and addresses of one street within a cell are one search entry. */
export const STREET_GRID = createGrid(20);
/** About 220 m: finds the address at a pin. */
export const PIN_GRID = createGrid(500);

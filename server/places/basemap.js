// What the browser's map draws where it has no tiles: the names of towns, and imported streets.

const MAX_PLACES = 80;
const MAX_STREETS = 2500;
// Boxes up to these sizes, in square degrees, show imported towns, main streets and all streets.
const MAX_AREA = { towns: 0.25, majorStreets: 0.04, streets: 0.003 };
// Points of a line that are closer than this share of the box's height are left out.
const FINEST_DETAIL = 1 / 600;
const IN_BOX = 'bounds && box(point($1, $2), point($3, $4))';

function simplified(line, step) {
  const kept = [line[0]];
  for (const point of line.slice(1, -1)) {
    const [lng, lat] = kept.at(-1);
    if (Math.abs(point[0] - lng) + Math.abs(point[1] - lat) >= step) kept.push(point);
  }
  return [...kept, line.at(-1)].map((point) => point.map((value) => Number(value.toFixed(5))));
}

async function importedTowns({ db, towns }, corners) {
  const rows = await db.many(
    `SELECT DISTINCT ON (population, name) name, lat, lng, population FROM places
     WHERE kind = 'town' AND ${IN_BOX} ORDER BY population DESC, name LIMIT ${MAX_PLACES}`,
    corners,
  );
  return rows.filter((row) => !towns.sameTown(row.name, row));
}

function streetsIn(db, corners, all) {
  return db.many(
    `SELECT name, major, line FROM places
     WHERE kind = 'street' AND ${IN_BOX} AND line IS NOT NULL AND (major OR $5)
     ORDER BY major DESC, width(bounds) + height(bounds) DESC LIMIT ${MAX_STREETS}`,
    [...corners, all],
  );
}

export async function basemapOf(context, box) {
  const { south, west, north, east } = box;
  const corners = [west, south, east, north];
  // A sliver of a box would otherwise reach across Europe.
  const area = Math.max(north - south, (east - west) / 2) ** 2;
  const imported = area <= MAX_AREA.towns ? await importedTowns(context, corners) : [];
  const streets =
    area <= MAX_AREA.majorStreets
      ? await streetsIn(context.db, corners, area <= MAX_AREA.streets)
      : [];
  return {
    places: [...context.towns.largestIn(box, MAX_PLACES), ...imported]
      .sort((a, b) => b.population - a.population)
      .slice(0, MAX_PLACES)
      .map(({ name, lat, lng, population, capital, district }) => {
        const kind = capital ? 'capital' : district ? 'district' : 'town';
        return { name, lat, lng, kind, population };
      }),
    streets: streets.map((street) => ({
      ...street,
      line: simplified(street.line, (north - south) * FINEST_DETAIL),
    })),
  };
}

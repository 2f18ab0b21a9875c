// Loaded only once the map is zoomed out, since the outlines are larger than the rest of the map.
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

const ANTARCTICA = '010';

/** Keeps a ring that crosses the date line in one piece. */
function unwrapped(ring) {
  const crosses = ring.some(([lng], i) => i > 0 && Math.abs(lng - ring[i - 1][0]) > 180);
  return ring.map(([lng, lat]) => [lat, crosses && lng < 0 ? lng + 360 : lng]);
}

/** Each country as polygons of rings of `[lat, lng]`. */
export const COUNTRY_SHAPES = feature(atlas, atlas.objects.countries)
  .features.filter(({ id }) => id !== ANTARCTICA)
  .map(({ geometry: { type, coordinates } }) =>
    (type === 'Polygon' ? [coordinates] : coordinates).map((rings) => rings.map(unwrapped)),
  );

// OpenStreetMap: car parks for the map, and streets, addresses and places for the geocoder.
import { UsageError } from '../../../usageError.js';
import { centreOf } from '../../positions.js';
import { carParkOf } from './carPark.js';
import { readOsmGeoJson } from './geojson.js';
import { createGeometry } from './geometry.js';
import { readOverpass } from './overpass.js';
import { readPbf } from './pbf.js';
import { placesOf } from './places.js';
import { readOsmXml } from './xml.js';

function readerFor({ container, head }) {
  if (container === 'pbf') return readPbf;
  if (container === 'xml') return readOsmXml;
  if (container === 'json') return /"elements"\s*:/.test(head) ? readOverpass : readOsmGeoJson;
  throw new UsageError('This is not OpenStreetMap data as PBF, XML, Overpass JSON or GeoJSON.');
}

/** The longest stretch of a line whose points are all known. An extract cuts ways at its edge. */
function longestStretch(points) {
  const stretches = [[]];
  for (const point of points) {
    if (point) stretches.at(-1).push(point);
    else stretches.push([]);
  }
  return stretches.reduce((best, stretch) => (stretch.length > best.length ? stretch : best));
}

function* rowsOf({ type, id, at, tags }, places, points) {
  const centre = centreOf(points.filter(Boolean));
  const isCarPark = tags.amenity === 'parking';
  if (!Number.isSafeInteger(id)) {
    if (isCarPark) yield { at: at ?? type, fault: 'no OpenStreetMap id' };
    return;
  }
  if (isCarPark) {
    yield { at: `${type}/${id}`, ref: `osm:${type}/${id}`, ...centre, ...carParkOf(tags) };
  }
  if (!(Math.abs(centre.lat) <= 90 && Math.abs(centre.lng) <= 180)) return;
  for (const place of places) {
    const line = place.kind === 'street' ? longestStretch(points) : undefined;
    const position = line ? centreOf([line[line.length >> 1]]) : centre;
    yield { place: Object.assign(place, position, line?.length > 1 && { line }) };
  }
}

async function* read(file, source) {
  const readElements = readerFor(file);
  const geometry = createGeometry();
  // Overpass writes ways before their nodes.
  const waiting = [];
  try {
    for await (const elements of readElements(file, source)) {
      for (const element of elements) {
        geometry.remember(element);
        if (!element.tags) continue;
        const places = placesOf(element);
        if (places.length === 0 && element.tags.amenity !== 'parking') continue;
        const points = geometry.pointsOf(element);
        if (points.includes(undefined)) waiting.push([element, places]);
        else yield* rowsOf(element, places, points);
      }
    }
    for (const [element, places] of waiting) {
      yield* rowsOf(element, places, geometry.pointsOf(element));
    }
  } finally {
    geometry.close();
  }
}

export const osm = {
  title: 'OpenStreetMap as PBF, XML, Overpass JSON or GeoJSON',
  recognises: ({ container, head }) =>
    container === 'pbf' ||
    (container === 'xml' && /<osm[\s>]/.test(head)) ||
    (container === 'json' && /"osm3s"|"osm_(way_)?id"|"amenity"\s*:\s*"parking"/.test(head)),
  source: {
    id: 'osm',
    kind: 'osm',
    name: 'OpenStreetMap',
    credit: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    licence: 'ODbL 1.0',
  },
  read,
};

import { createRoom } from '../../../utils/map/crowding';
import { element, ornament } from './elements';

const MOST_NAMES = 60;
const CITY_POPULATION = 200_000;
const LETTER = 6.5;
const LINE = 16;
const GAP = 28;

function placeName(map, { name, lat, lng, kind, population }) {
  const size =
    kind === 'district' ? 'kw-district' : population >= CITY_POPULATION ? 'kw-city' : 'kw-town';
  return { name, at: map.project([lat, lng]), angle: 0, className: size };
}

/** A name along the longest nearly straight stretch of its street, or null if it is too short. */
function streetName(map, { name, line }) {
  const points = line.map(([lng, lat]) => map.project([lat, lng]));
  let best = { length: 0 };
  for (let from = 0, to = 1, along = 0; to < points.length; to++) {
    along += points[to - 1].distanceTo(points[to]);
    while (points[from].distanceTo(points[to]) < along * 0.995 && from < to - 1) {
      along -= points[from].distanceTo(points[++from]);
    }
    if (along > best.length) best = { length: along, a: points[from], b: points[to] };
  }
  if (!name || best.length < name.length * LETTER * 0.8) return null;
  const { a, b } = best;
  const angle = Math.atan((b.y - a.y) / (b.x - a.x));
  return { name, at: a.add(b).divideBy(2), angle, className: 'kw-street' };
}

/** Markers for as many names as fit around the view without touching. */
export function namesOn(map, { places, streets }) {
  const bounds = map.getPixelBounds().pad(0.5);
  const claim = createRoom();
  const written = new Set();
  const markers = [];
  const candidates = [
    ...places.filter(({ kind }) => kind !== 'district').map((place) => placeName(map, place)),
    ...streets.map((street) => streetName(map, street)),
    ...places.filter(({ kind }) => kind === 'district').map((place) => placeName(map, place)),
  ];
  for (const { name, at, angle, className } of candidates.filter(Boolean)) {
    if (markers.length === MOST_NAMES) break;
    if (written.has(name) || !bounds.contains(at)) continue;
    const length = name.length * LETTER;
    const width = Math.abs(length * Math.cos(angle)) + GAP;
    const height = Math.abs(length * Math.sin(angle)) + LINE + GAP / 2;
    if (!claim({ x: at.x, y: at.y, width, height })) continue;
    written.add(name);
    const node = element(`kw-name ${className}`, name);
    node.style.rotate = `${angle}rad`;
    markers.push(ornament(map.unproject(at), node));
  }
  return markers;
}

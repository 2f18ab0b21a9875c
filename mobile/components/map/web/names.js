import L from 'leaflet';
import { createRoom, overlap } from '../../../utils/map/crowding';
import { boxOfPin } from '../../../utils/map/pinLayout';
import { element, ornament } from './elements';

const MOST_NAMES = 60;
const CITY_POPULATION = 200_000;
const LETTER = 6.5;
const LINE = 10;
const GAP = 32;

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
  if (!name || best.length < name.length * LETTER * 0.6) return null;
  const { a, b } = best;
  const angle = Math.atan((b.y - a.y) / (b.x - a.x));
  return { name, at: a.add(b).divideBy(2), angle, className: 'kw-street' };
}

/** As many names as fit around the view without touching, each with the `box` of its letters. */
function fittingNames(map, { places, streets }) {
  const bounds = map.getPixelBounds().pad(0.25);
  const claim = createRoom();
  const fitting = new Map();
  const candidates = [
    ...places.filter(({ kind }) => kind !== 'district').map((place) => placeName(map, place)),
    ...streets.map((street) => streetName(map, street)),
    ...places.filter(({ kind }) => kind === 'district').map((place) => placeName(map, place)),
  ];
  for (const candidate of candidates.filter(Boolean)) {
    const { name, at, angle } = candidate;
    if (fitting.size === MOST_NAMES) break;
    if (fitting.has(name) || !bounds.contains(at)) continue;
    const width = Math.abs(name.length * LETTER * Math.cos(angle));
    const height = Math.abs(name.length * LETTER * Math.sin(angle)) + LINE;
    const box = { x: at.x, y: at.y, width, height };
    if (claim({ ...box, width: width + GAP, height: height + GAP / 2 }))
      fitting.set(name, { ...candidate, box });
  }
  return [...fitting.values()];
}

/** The names of towns and streets. One that a pin would cut is hidden. */
export function createNames(map) {
  const layer = L.layerGroup().addTo(map);
  let written = [];
  let pins = [];

  function giveWayTo(next) {
    pins = next;
    if (written.length === 0) return;
    const taken = pins.map((pin) => boxOfPin(pin, map.getZoom()));
    for (const { node, box } of written) node.hidden = taken.some((other) => overlap(box, other));
  }

  function show(basemap) {
    layer.clearLayers();
    written = (basemap ? fittingNames(map, basemap) : []).map(
      ({ name, at, angle, className, box }) => {
        const node = element(`kw-name ${className}`, name);
        node.style.rotate = `${angle}rad`;
        ornament(map.unproject(at), node).addTo(layer);
        return { node, box };
      },
    );
    giveWayTo(pins);
  }

  return { show, giveWayTo };
}

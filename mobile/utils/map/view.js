// A view is what a map shows: `{lat, lng, zoom, width, height, south, west, north, east}`.
// Zoom is Web Mercator's, where the world is 256 points wide at 0 and doubles at each step.
import { METRES_PER_DEGREE, distanceM } from '@kerbwise/rules/geo';

export const STREET_ZOOM = 15;
export const EUROPE = { lat: 51, lng: 10, zoom: 3.5 };

const RADIANS = Math.PI / 180;
const POLE = 85;
const RADII_M = [400, 600, 900, 1300, 2000, 3000, 4500, 6500];
const SNAPS_PER_RADIUS = 5;

const worldWidth = (zoom) => 256 * 2 ** zoom;
const clamp = (value, limit) => Math.max(-limit, Math.min(limit, value));
const rounded = (degrees) => Number(degrees.toFixed(5));

/** Points from the world's top left corner. */
export function project({ lat, lng }, zoom) {
  const north = Math.log(Math.tan(Math.PI / 4 + (clamp(lat, POLE) * RADIANS) / 2));
  const size = worldWidth(zoom);
  return { x: (lng / 360 + 0.5) * size, y: (0.5 - north / (2 * Math.PI)) * size };
}

export function unproject({ x, y }, zoom) {
  const size = worldWidth(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / size) * 2 * Math.PI)) / RADIANS,
    lng: (x / size - 0.5) * 360,
  };
}

/** The zoom at which `width` points span so many degrees of longitude. */
export const zoomOfSpan = (degrees, width) => Math.log2((360 * width) / (256 * degrees));

export function viewOf({ lat, lng, zoom }, { width, height }) {
  const { x, y } = project({ lat, lng }, zoom);
  const topLeft = unproject({ x: x - width / 2, y: y - height / 2 }, zoom);
  const bottomRight = unproject({ x: x + width / 2, y: y + height / 2 }, zoom);
  return {
    lat: clamp(lat, POLE),
    lng: clamp(lng, 180),
    zoom,
    width,
    height,
    south: clamp(bottomRight.lat, POLE),
    north: clamp(topLeft.lat, POLE),
    west: clamp(topLeft.lng, 180),
    east: clamp(bottomRight.lng, 180),
  };
}

export const holds = (box, { lat, lng }) =>
  lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;

/**
 * A circle `{lat, lng, radius}` that holds the view, or null if the view is too wide for prices.
 * Its centre snaps to a grid, so that a small pan asks for nothing new.
 */
export function areaOf(view) {
  const corners = [view.south, view.north].flatMap((lat) =>
    [view.west, view.east].map((lng) => ({ lat, lng })),
  );
  for (const radius of RADII_M) {
    const latStep = radius / SNAPS_PER_RADIUS / METRES_PER_DEGREE;
    const lat = rounded(Math.round(view.lat / latStep) * latStep);
    const lngStep = latStep / Math.cos(lat * RADIANS);
    const area = {
      lat,
      lng: clamp(rounded(Math.round(view.lng / lngStep) * lngStep), 180),
      radius,
    };
    if (corners.every((corner) => distanceM(area, corner) <= radius)) return area;
  }
  return null;
}

/** The view's box, grown outwards to a grid for the same reason. */
export function boxOf({ south, west, north, east, zoom }) {
  const step = 45 / 2 ** Math.round(zoom);
  const down = (degrees) => Math.floor(degrees / step) * step;
  const up = (degrees) => Math.ceil(degrees / step) * step;
  return {
    south: clamp(down(south), 90),
    west: down(west),
    north: clamp(up(north), 90),
    east: up(east),
  };
}

/** A link can carry anything. */
export const isPoint = (point) =>
  [point?.lat, point?.lng].every(Number.isFinite) &&
  Math.abs(point.lat) <= 90 &&
  Math.abs(point.lng) <= 180;

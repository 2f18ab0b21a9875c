const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Metres between two `{lat, lng}` points along the ground. */
export function distanceM(from, to) {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = north ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** The box that holds a circle. */
export function boundsAround({ lat, lng }, radiusM) {
  const height = radiusM / METRES_PER_DEGREE;
  const width = height / Math.cos(Math.min(89, Math.abs(lat) + height) * RADIANS);
  return { south: lat - height, north: lat + height, west: lng - width, east: lng + width };
}

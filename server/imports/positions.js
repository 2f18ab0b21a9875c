// Where a row is, and what is wrong with it if that cannot be said.
import { locate } from '../places/locate.js';
import { readNumber } from './values.js';

export const PROJECTED = 'projected coordinates (metres), not latitude and longitude in WGS 84';
export const SWAPPED = 'latitude and longitude are swapped';
export const OUTSIDE = 'outside the countries that are covered';

const round = (degrees) => Math.round(degrees * 1e7) / 1e7;

/** The middle of the box around `[lng, lat]` points. */
export function centreOf(points) {
  if (points.length === 0) return {};
  let [west, south] = points[0];
  let [east, north] = points[0];
  for (const [lng, lat] of points) {
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return { lat: round((south + north) / 2), lng: round((west + east) / 2) };
}

function pointsIn(list) {
  if (!Array.isArray(list)) return [];
  if (Array.isArray(list[0])) return list.flatMap(pointsIn);
  const point = [readNumber(list[0]), readNumber(list[1])];
  return point.includes(undefined) ? [] : [point];
}

/** All `[lng, lat]` points of a GeoJSON geometry. */
export const pointsOf = (geometry) =>
  Array.isArray(geometry?.geometries)
    ? geometry.geometries.flatMap(pointsOf)
    : pointsIn(geometry?.coordinates);

/** A position in one cell: WKT, a GeoJSON geometry, or latitude then longitude. */
export function readPosition(text) {
  if (text.startsWith('{')) {
    try {
      return centreOf(pointsOf(JSON.parse(text)));
    } catch {
      return {};
    }
  }
  if (/^(SRID=\d+;)?[a-z ]+\(/i.test(text)) {
    const pairs = text.split(/[(),]/).map((pair) => pair.trim().split(/\s+/));
    return centreOf(pointsIn(pairs));
  }
  const parts = text.split(/[;\s]/.test(text) ? /,?[;\s]+/ : ',');
  return parts.length === 2 ? { lat: readNumber(parts[0]), lng: readNumber(parts[1]) } : {};
}

/** `{place}`, with the country, time zone and currency at a position, or `{fault}`. */
export function checkPosition({ lat, lng }) {
  if (!Number.isFinite(lat) || !Number.isFinite(lng) || (lat === 0 && lng === 0)) {
    return { fault: 'no readable coordinates' };
  }
  if (Math.abs(lat) > 1000 && Math.abs(lng) > 1000) return { fault: PROJECTED };
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return { fault: 'coordinates out of range' };
  const place = locate({ lat, lng });
  if (place) return { place };
  return { fault: Math.abs(lng) <= 90 && locate({ lat: lng, lng: lat }) ? SWAPPED : OUTSIDE };
}

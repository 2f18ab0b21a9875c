// The grid under the map. A cell is 0.01° by 0.016°, about a square kilometre, and is the unit of
// storing and caching. An area is ten by ten cells, and is the unit of asking partners.
import { METRES_PER_DEGREE, boundsAround } from '@kerbwise/rules/geo';

const ROWS_PER_DEGREE = 100;
const COLUMNS_PER_DEGREE = 62.5;
const ROW_STRIDE = 32768;
const AREA_SIDE = 10;
// Areas overlap by a hair, so that rounding cannot lose an offer on an edge.
const AREA_OVERLAP_DEGREES = 1e-6;

/** Counts are kept for squares of 2, 4, 8 … cells a side. At this level a few hold all Europe. */
export const TOP_LEVEL = 11;

const clamp = (value, limit) => Math.max(-limit, Math.min(limit, value));
export const rowAt = (lat) => Math.floor((clamp(lat, 90) + 90) * ROWS_PER_DEGREE);
export const columnAt = (lng) => Math.floor((clamp(lng, 180) + 180) * COLUMNS_PER_DEGREE);
const southOf = (row) => row / ROWS_PER_DEGREE - 90;
const westOf = (column) => column / COLUMNS_PER_DEGREE - 180;

const numberOf = (row, column) => row * ROW_STRIDE + column;
export const rowOf = (cell) => Math.floor(cell / ROW_STRIDE);
export const columnOf = (cell) => cell % ROW_STRIDE;

export const cellOf = ({ lat, lng }) => numberOf(rowAt(lat), columnAt(lng));

export const areaOf = ({ lat, lng }) =>
  numberOf(Math.floor(rowAt(lat) / AREA_SIDE), Math.floor(columnAt(lng) / AREA_SIDE));

export function boundsOfArea(area) {
  const [row, column] = [rowOf(area) * AREA_SIDE, columnOf(area) * AREA_SIDE];
  return {
    south: (southOf(row) - AREA_OVERLAP_DEGREES).toFixed(6),
    west: (westOf(column) - AREA_OVERLAP_DEGREES).toFixed(6),
    north: (southOf(row + AREA_SIDE) + AREA_OVERLAP_DEGREES).toFixed(6),
    east: (westOf(column + AREA_SIDE) + AREA_OVERLAP_DEGREES).toFixed(6),
  };
}

/** The squares of `side` by `side` cells that a circle reaches. It may give a few more, never fewer. */
function squaresAround(centre, radiusM, side) {
  const { south, north, west, east } = boundsAround(centre, radiusM);
  const narrowest = Math.cos((Math.min(90, Math.max(-south, north)) * Math.PI) / 180);
  const reach = radiusM / METRES_PER_DEGREE;
  const gap = (value, low, high) => Math.max(low - value, 0, value - high);
  const squares = [];
  for (let y = Math.floor(rowAt(south) / side); y * side <= rowAt(north); y++) {
    const down = gap(centre.lat, southOf(y * side), southOf((y + 1) * side));
    for (let x = Math.floor(columnAt(west) / side); x * side <= columnAt(east); x++) {
      const across = gap(centre.lng, westOf(x * side), westOf((x + 1) * side)) * narrowest;
      if (down * down + across * across <= reach * reach * 1.001) squares.push(numberOf(y, x));
    }
  }
  return squares;
}

export const cellsAround = (centre, radiusM) => squaresAround(centre, radiusM, 1);

/** None far from the covered countries, which lie between the Canaries, Greenland and Türkiye. */
export function areasAround(centre, radiusM) {
  const isNear = centre.lat > 26 && centre.lat < 82 && centre.lng > -75 && centre.lng < 46;
  return isNear ? squaresAround(centre, radiusM, AREA_SIDE) : [];
}

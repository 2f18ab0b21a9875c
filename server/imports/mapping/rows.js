// Turns the rows of a table, or the properties of features, into car parks by a mapping.
import { hash } from 'node:crypto';
import { readPosition } from '../positions.js';
import {
  readCount,
  readDay,
  readHeightCm,
  readHours,
  readNumber,
  readText,
  readYes,
} from '../values.js';
import { priceCells, readMappedPrice } from './price.js';

const IN_BRACES = /\{([^{}]+)\}/g;
const MAX_ID_LENGTH = 200;

const columnsIn = (template) =>
  template.includes('{') ? [...template.matchAll(IN_BRACES)].map((match) => match[1]) : [template];

/** `wanted` are all the columns that a mapping reads, and `required` those that must be there. */
export function columnsOf(mapping) {
  const { columns, totals = {}, leaveOut = [], free, freeOnCondition, paid } = mapping;
  const tests = [...leaveOut, free, freeOnCondition, paid, mapping.customersOnly];
  const templates = [...Object.values(columns), ...Object.values(totals)];
  const names = [...templates.flatMap(columnsIn), ...tests.flatMap((test) => test?.column ?? [])];
  const wanted = [...new Set(names)];
  return { wanted, required: mapping.required ?? wanted };
}

function fill(template, cell) {
  if (!template) return '';
  if (!template.includes('{')) return cell(template);
  const parts = template.replace(IN_BRACES, (_, name) => cell(name)).split(', ');
  return parts.flatMap((part) => part.trim() || []).join(', ');
}

const plain = (text) => text.normalize('NFC').toLowerCase();

function meets({ column, is, isNot, contains }, cell) {
  const value = plain(cell(column));
  if (contains) return contains.some((word) => value.includes(plain(word)));
  return (is ?? isNot).some((word) => plain(word) === value) === Boolean(is);
}

function positionOf({ columns }, row, centre) {
  if (columns.position) return readPosition(row.field('position'));
  return centre ?? { lat: readNumber(row.field('lat')), lng: readNumber(row.field('lng')) };
}

/** Without an id column, a car park is known by its name and its place to about a kilometre. */
function idOf({ columns }, row, { lat = 0, lng = 0 }) {
  // Some programs write the whole number 70 as 70.0.
  if (columns.id) return row.field('id').replace(/^(\d+)[.,]0$/, '$1');
  const name = plain(row.field('name'));
  const place = [lat, lng].map((degrees) => degrees.toFixed(name ? 2 : 5));
  return hash('sha1', [name, ...place].join(' ')).slice(0, 16);
}

/** The car park in a row. `cell(name)` gives a column's text; `centre` is that of its geometry. */
export function mapRow(mapping, { at, cell, centre }) {
  const row = {
    field: (name) => fill(mapping.columns[name], cell),
    total: (minutes) => fill(mapping.totals[minutes], cell),
    meets: (test) => Boolean(test) && meets(test, cell),
  };
  const position = positionOf(mapping, row, centre);
  const id = readText(idOf(mapping, row, position), MAX_ID_LENGTH + 1);
  if (!id) return { at, fault: 'no id' };
  if (id.length > MAX_ID_LENGTH) return { at, fault: `an id of over ${MAX_ID_LENGTH} characters` };
  const ref = mapping.own ? id : `${mapping.id}:${id}`;
  const leftOut = mapping.leaveOut?.find(row.meets)?.because;
  if (leftOut) return { at, ref, ...position, leftOut };
  const name = row.field('name');
  if (!name && mapping.own) return { at, ref, fault: 'no name' };

  const cells = priceCells(mapping, row);
  const paid = row.meets(mapping.paid) || cells.some(({ text }) => /[1-9]/.test(text));
  return {
    at,
    ref,
    lat: position.lat,
    lng: position.lng,
    name,
    address: row.field('address'),
    town: row.field('town'),
    zoneCode: row.field('zoneCode'),
    hasEvCharging: readYes(row.field('evCharging')),
    date: readDay(row.field('date')),
    details: {
      capacity: readCount(row.field('capacity')),
      maxHeightCm: readHeightCm(row.field('maxHeight')),
      customersOnly: row.meets(mapping.customersOnly) || undefined,
      paid: paid || undefined,
      priceText: row.field('priceText'),
      ...readHours(row.field('openingHours')),
    },
    readPrice(currency) {
      const price = readMappedPrice(mapping, row, cells, currency);
      if (!price?.doubt) return price;
      const figures = cells.map(({ label, text }) => `${label}: ${text}`).join('; ');
      return { ...price, text: figures || fill(mapping.freeOnCondition?.column, cell) };
    },
  };
}

/** The source that a mapping describes. */
export const sourceOf = ({ id, name, credit, url, licence, own, columns }) => ({
  id,
  kind: 'official',
  name,
  credit: credit ?? name,
  url,
  licence,

  ownColumns: own,
  // Where rows name their provider, those that share an id are one car park’s offers.
  rowsAreOffers: Boolean(columns.provider),
});

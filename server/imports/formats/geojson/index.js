// GeoJSON whose properties are our own columns, or any others through a mapping.
import { UsageError } from '../../../usageError.js';
import { readFeatures } from '../../files/features.js';
import { columnKey } from '../../files/table.js';
import { columnsOf, mapRow } from '../../mapping/rows.js';
import { centreOf, pointsOf } from '../../positions.js';
import { readDay } from '../../values.js';

/** Properties as `[name, text]`, with `capacity.total` for what is nested. */
const flatten = (object, prefix = '') =>
  Object.entries(object).flatMap(([name, value]) =>
    value && typeof value === 'object'
      ? flatten(value, `${prefix}${name}.`)
      : [[prefix + name, String(value ?? '').trim()]],
  );

async function* read(file, source, mapping) {
  const { lat, lng } = mapping.own ? mapping.columns : {};
  const unseen = new Set(columnsOf(mapping).required.filter((one) => one !== lat && one !== lng));
  const keys = new Map();
  const keyOf = (name) => keys.get(name) ?? keys.set(name, columnKey(name)).get(name);
  const outer = {};
  for await (const { at, id, properties, geometry } of readFeatures(file, outer)) {
    source.date ??= readDay(outer.timeStamp ?? outer.timestamp);
    const named = flatten(id === undefined ? properties : { id, ...properties });
    const cells = new Map(named.map(([name, text]) => [keyOf(name), text]));
    for (const name of unseen) if (cells.has(keyOf(name))) unseen.delete(name);
    const cell = (name) => cells.get(keyOf(name)) ?? '';
    yield mapRow(mapping, {
      at,
      cell,
      centre: geometry ? centreOf(pointsOf(geometry)) : undefined,
    });
  }
  if (unseen.size > 0) {
    throw new UsageError(`No feature has these properties: ${[...unseen].join(', ')}.`);
  }
}

export const geojson = {
  title: 'GeoJSON with our own columns as properties, or a city’s with --mapping',
  takesMapping: true,
  recognises: ({ container, head }) => container === 'json' && /"features"\s*:/.test(head),
  read,
};

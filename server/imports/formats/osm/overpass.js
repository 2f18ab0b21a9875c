// The elements of Overpass JSON, with any of its kinds of output: body, center, bb or geom.
import { UsageError } from '../../../usageError.js';
import { readJsonList } from '../../files/json.js';
import { readDay } from '../../values.js';

const listOf = (value) => (Array.isArray(value) ? value.filter(Boolean) : undefined);

/** The points that Overpass wrote into a way, a relation or a member, if it did. */
export function ownPoints({ geometry, center, bounds }) {
  const corners = bounds && [
    { lat: bounds.minlat, lon: bounds.minlon },
    { lat: bounds.maxlat, lon: bounds.maxlon },
  ];
  const points = listOf(geometry) ?? (center ? [center] : corners);
  return points?.map(({ lat, lon }) => [Number(lon), Number(lat)]);
}

/** Overpass answers a query that ran out of time or memory with what it had, and a remark. */
export function checkRemark(remark) {
  if (/error/i.test(remark ?? '')) {
    throw new UsageError(`The data is cut off. Overpass says: ${String(remark).trim()}`);
  }
}

/** Tags as text, without the empty ones that tables leave. */
export const textTags = (tags) =>
  Object.fromEntries(
    Object.entries(tags ?? {}).flatMap(([key, value]) =>
      value === null || value === '' ? [] : [[key, String(value)]],
    ),
  );

/** Yields lists of elements. */
export async function* readOverpass(file, source) {
  const outer = {};
  for await (const element of readJsonList(file, ['elements'], outer)) {
    source.date ??= readDay(outer.osm3s?.timestamp_osm_base);
    if (!element) continue;
    yield [
      {
        type: element.type,
        id: Number(element.id),
        lat: parseFloat(element.lat),
        lon: parseFloat(element.lon),
        tags: element.tags && textTags(element.tags),
        refs: listOf(element.nodes)?.map(Number),
        members: listOf(element.members)?.map((one) => ({
          type: one.type,
          ref: Number(one.ref),
          points: ownPoints(one),
        })),
        points: ownPoints(element),
      },
    ];
  }
  checkRemark(outer.remark);
}

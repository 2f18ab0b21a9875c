// The elements of OpenStreetMap GeoJSON, as overpass turbo, ogr2ogr, osmium and OSMnx export it.
import { readFeatures } from '../../files/features.js';
import { pointsOf } from '../../positions.js';
import { readDay } from '../../values.js';
import { textTags } from './overpass.js';

const TYPES = { n: 'node', w: 'way', r: 'relation' };
// ogr2ogr gives `osm_id` to what has no `osm_way_id`.
const TYPE_BY_GEOMETRY = { Point: 'node', LineString: 'way' };
const HSTORE_PAIR = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g;
const MAX_HSTORE_LENGTH = 20_000;

function identityOf({ id: featureId, geometry }, tags) {
  const [, letter, digits] =
    /^([nwra])(?:ode\/|ay\/|elation\/)?(\d+)$/.exec(featureId ?? tags['@id'] ?? tags.id) ?? [];
  // osmium numbers an area twice its way's id, or twice its relation's plus one.
  if (letter === 'a') return { type: digits % 2 ? 'relation' : 'way', id: Math.floor(digits / 2) };
  if (letter) return { type: TYPES[letter], id: Number(digits) };
  if (tags.osm_way_id) return { type: 'way', id: Number(tags.osm_way_id) };
  const named = tags.element_type ?? tags.element ?? tags.osm_type ?? tags['@type'];
  return {
    type: named ?? TYPE_BY_GEOMETRY[geometry?.type] ?? 'relation',
    id: Number(tags.osmid ?? tags.osm_id ?? tags['@id'] ?? (named && tags.id)),
  };
}

function tagsOf(properties) {
  const tags = textTags({ ...properties, ...properties.tags });
  const others = tags.other_tags?.slice(0, MAX_HSTORE_LENGTH) ?? '';
  for (const [, key, value] of others.matchAll(HSTORE_PAIR)) {
    tags[key] = value.replace(/\\(.)/g, '$1');
  }
  // Layers made from shapefiles keep only the value of the main tag.
  if ((tags.fclass ?? tags.type) === 'parking') tags.amenity ??= 'parking';
  return tags;
}

/** Yields lists of elements. */
export async function* readOsmGeoJson(file, source) {
  const outer = {};
  for await (const feature of readFeatures(file, outer)) {
    source.date ??= readDay(outer.timestamp);
    const tags = tagsOf(feature.properties);
    yield [
      { ...identityOf(feature, tags), at: feature.at, tags, points: pointsOf(feature.geometry) },
    ];
  }
}

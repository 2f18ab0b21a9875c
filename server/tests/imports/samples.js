// One invented corner of OpenStreetMap, in each of its encodings.
import { pbfBlocks } from '../support/pbf.js';

const node = (id, lat, lon, tags) => ({ type: 'node', id, lat, lon, tags });
const NODES = [
  node(1, 52.09, 5.12),
  node(2, 52.09, 5.121),
  node(3, 52.091, 5.121),
  node(4, 52.091, 5.12),
  node(5, 52.092, 5.122, { amenity: 'parking', fee: 'no' }),
  node(6, 52.093, 5.123, { amenity: 'parking', access: 'private' }),
  node(7, 52.0905, 5.1205, { 'addr:street': 'Oudegracht', 'addr:housenumber': '12' }),
];
const WAYS = [
  {
    id: 1,
    refs: [1, 2, 3, 4, 1],
    tags: { amenity: 'parking', name: 'Domplein', charge: '2.50 EUR/hour' },
  },
  { id: 2, refs: [3, 2, 1, 4, 3] },
  { id: 3, refs: [1, 2], tags: { highway: 'residential', name: 'Oudegracht' } },
].map((way) => ({ type: 'way', ...way }));
const RELATION = {
  type: 'relation',
  id: 1,
  members: [{ type: 'way', ref: 2 }],
  tags: { amenity: 'parking', name: 'Jaarbeurs' },
};
const ELEMENTS = [...NODES, ...WAYS, RELATION];

export function osmXml(elements) {
  const lines = elements.map(
    ({ type = 'node', id, lat, lon, refs = [], members = [], tags = {} }) =>
      [
        `<${type} id="${id}"${lat ? ` lat="${lat}" lon="${lon}"` : ''}>`,
        ...refs.map((ref) => `<nd ref="${ref}"/>`),
        ...members.map((member) => `<member type="${member.type}" ref="${member.ref}"/>`),
        ...Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`),
        `</${type}>`,
      ].join(''),
  );
  return `<?xml version="1.0"?>\n<osm version="0.6">\n${lines.join('\n')}\n</osm>\n`;
}

function featureOf({ type, id, tags, members, refs = members ? WAYS[1].refs : [id] }) {
  const points = refs.map((ref) => [NODES[ref - 1].lon, NODES[ref - 1].lat]);
  const geometry = { type: 'MultiPoint', coordinates: points };
  return { type: 'Feature', id: `${type}/${id}`, properties: tags, geometry };
}

// Overpass puts what was asked for first, and the parts of it afterwards.
const overpassOrder = ELEMENTS.toReversed().map(({ refs, ...rest }) => ({ ...rest, nodes: refs }));

export const OSM_FILES = {
  'a.osm': osmXml(ELEMENTS),
  'a.osm.pbf': Buffer.concat([...pbfBlocks(ELEMENTS)]),
  'a.json': JSON.stringify({ osm3s: {}, elements: overpassOrder }),
  'a.geojson': JSON.stringify({ type: 'FeatureCollection', features: ELEMENTS.map(featureOf) }),
};

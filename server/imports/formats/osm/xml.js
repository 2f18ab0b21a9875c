// The elements of OpenStreetMap XML, as editors, extracts and Overpass write it.
import { UsageError } from '../../../usageError.js';
import { readXmlElements } from '../../files/xml.js';
import { readDay } from '../../values.js';
import { checkRemark, ownPoints } from './overpass.js';

const TYPES = ['node', 'way', 'relation'];

function elementOf({ name: type, attributes, children }) {
  const named = (name) => children.filter((one) => one.name === name).map((one) => one.attributes);
  const tags = named('tag').flatMap(({ k, v }) => (v ? [[k, v]] : []));
  const element = {
    type,
    id: Number(attributes.id),
    tags: tags.length > 0 ? Object.fromEntries(tags) : undefined,
  };
  if (type === 'node') {
    return { ...element, lat: parseFloat(attributes.lat), lon: parseFloat(attributes.lon) };
  }
  const nodes = named('nd');
  return {
    ...element,
    refs: type === 'way' ? nodes.map(({ ref }) => Number(ref)) : undefined,
    members: named('member').map((member) => ({ type: member.type, ref: Number(member.ref) })),
    points: ownPoints({
      geometry: nodes[0]?.lat && nodes,
      center: named('center')[0],
      bounds: named('bounds')[0],
    }),
  };
}

/** Yields lists of elements. */
export async function* readOsmXml(file, source) {
  const elements = readXmlElements(file, [...TYPES, 'meta', 'remark']);
  const { value: root } = await elements.next();
  if (root.name !== 'osm') {
    throw new UsageError(`This XML starts with <${root.name}>, where OpenStreetMap has <osm>.`);
  }
  source.date ??= readDay(root.attributes.timestamp);
  for await (const element of elements) {
    const { action, visible, osm_base: madeAt } = element.attributes;
    if (element.name === 'meta') source.date ??= readDay(madeAt);
    else if (element.name === 'remark') checkRemark(element.text);
    else if (action !== 'delete' && visible !== 'false') yield [elementOf(element)];
  }
}

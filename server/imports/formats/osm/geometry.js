// Finds the points of ways and relations, which name their nodes only by id, in one pass.
import { createPairStore } from './pairStore.js';

export function createGeometry() {
  const nodes = createPairStore();
  // Any way may turn out to be part of a relation. Two opposite nodes are enough to place a pin.
  const ways = createPairStore();

  function memberPoints(member) {
    if (member.points) return member.points;
    if (member.type === 'node') return [nodes.get(member.ref)];
    if (member.type !== 'way') return [];
    return ways.get(member.ref)?.map(nodes.get) ?? [undefined];
  }

  return {
    remember({ type, id, lat, lon, refs }) {
      if (type === 'node' && Number.isFinite(lat + lon)) nodes.set(id, lon, lat);
      if (!(refs?.length > 0)) return;
      const last = refs.length - 1;
      ways.set(id, refs[0], refs[refs[0] === refs[last] ? last >> 1 : last]);
    },
    /** An element's `[lng, lat]` points, with undefined for each that has not been seen. */
    pointsOf(element) {
      if (element.points) return element.points;
      if (element.type === 'node') {
        return Number.isFinite(element.lat + element.lon) ? [[element.lon, element.lat]] : [];
      }
      return element.refs?.map(nodes.get) ?? element.members?.flatMap(memberPoints) ?? [];
    },
    close() {
      nodes.close();
      ways.close();
    },
  };
}

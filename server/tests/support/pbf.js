// Writes OpenStreetMap PBF, for tests and benchmarks.
import { deflateSync } from 'node:zlib';
import { Blob, BlobHeader } from 'osm-pbf-parser-node/proto/fileformat.js';
import { HeaderBlock, PrimitiveBlock } from 'osm-pbf-parser-node/proto/osmformat.js';
import Pbf from 'pbf';

const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function encode(message, value) {
  const pbf = new Pbf();
  message.write(value, pbf);
  return pbf.finish();
}

function frame(type, bytes) {
  const blob = encode(Blob, {
    raw_size: bytes.length,
    zlib_data: deflateSync(bytes, { level: 1 }),
  });
  const header = encode(BlobHeader, { type, datasize: blob.length });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values) => values.map((value, i) => value - (values[i - 1] ?? 0));

function dataBlock(elements) {
  const strings = new Map([['', 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const common = ({ id, tags = {} }) => ({
    id,
    keys: Object.keys(tags).map(indexOf),
    vals: Object.values(tags).map(indexOf),
  });
  const column = (pick) => deltas(elements.map((element) => Math.round(pick(element))));
  const groups = {
    node: () => ({
      dense: {
        id: column(({ id }) => id),
        lat: column(({ lat }) => lat * 1e7),
        lon: column(({ lon }) => lon * 1e7),
        keys_vals: elements.flatMap(({ tags }) =>
          tags ? [...Object.entries(tags).flat().map(indexOf), 0] : 0,
        ),
      },
    }),
    way: () => ({ ways: elements.map((way) => ({ ...common(way), refs: deltas(way.refs) })) }),
    relation: () => ({
      relations: elements.map(({ members, ...relation }) => ({
        ...common(relation),
        roles_sid: members.map(() => indexOf('outer')),
        memids: deltas(members.map(({ ref }) => ref)),
        types: members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      })),
    }),
  };
  const primitivegroup = [groups[elements[0].type]()];
  const stringtable = { s: [...strings.keys()].map((text) => Buffer.from(text)) };
  return frame('OSMData', encode(PrimitiveBlock, { stringtable, primitivegroup }));
}

/** Yields the bytes of a file of `{type, id, tags?}` with `lat` and `lon`, `refs` or `members`. */
export function* pbfBlocks(elements, { date } = {}) {
  const header = {
    required_features: ['OsmSchema-V0.6', 'DenseNodes'],
    osmosis_replication_timestamp: date && Date.parse(date) / 1000,
  };
  yield frame('OSMHeader', encode(HeaderBlock, header));
  let block = [];
  for (const element of elements) {
    if (block.length === BLOCK_ELEMENTS || (block.length > 0 && block[0].type !== element.type)) {
      yield dataBlock(block);
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) yield dataBlock(block);
}

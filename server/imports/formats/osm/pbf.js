// The elements of a PBF file. The library decodes each block; its own stream is not used, because
// a cut-off file makes that throw where nothing can catch it.
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { Blob, BlobHeader } from 'osm-pbf-parser-node/proto/fileformat.js';
import { HeaderBlock } from 'osm-pbf-parser-node/proto/osmformat.js';
import Pbf from 'pbf';
import { UsageError } from '../../../usageError.js';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const BLOCKS_AHEAD = 4;

const damaged = () => new UsageError('The PBF file is damaged. Download it again.');

function decode(read) {
  try {
    return read();
  } catch {
    throw damaged();
  }
}

async function* readBlobs(file) {
  let buffer = Buffer.alloc(0);
  for await (const chunk of file.bytes()) {
    buffer = Buffer.concat([buffer, chunk]);
    while (buffer.length >= 4) {
      const start = 4 + buffer.readUInt32BE();
      if (start === 4 || start > MAX_HEADER_BYTES) throw damaged();
      if (buffer.length < start) break;
      const { type, datasize } = decode(() => BlobHeader.read(new Pbf(buffer.subarray(4, start))));
      if (!(datasize > 0 && datasize <= MAX_BLOCK_BYTES)) throw damaged();
      if (buffer.length < start + datasize) break;
      yield {
        type,
        blob: decode(() => Blob.read(new Pbf(buffer.subarray(start, start + datasize)))),
      };
      buffer = buffer.subarray(start + datasize);
    }
  }
  if (buffer.length > 0) throw new UsageError('The PBF file is cut off. Download it again.');
}

const inflateBlock = promisify(inflate);
const INFLATING = { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 1024 * 1024 };

/** Unpacks a few blocks on other threads while one is decoded. A damaged one gives no bytes. */
async function* readBlocks(file) {
  const ahead = [];
  for await (const { type, blob } of readBlobs(file)) {
    if (!blob.zlib_data && !blob.raw) {
      throw new UsageError('The PBF file is damaged, or packed with something other than zlib.');
    }
    const bytes = blob.zlib_data
      ? inflateBlock(blob.zlib_data, INFLATING).catch(() => {})
      : blob.raw;
    ahead.push(Promise.all([type, bytes]));
    if (ahead.length > BLOCKS_AHEAD) yield ahead.shift();
  }
  yield* ahead;
}

/** Yields lists of elements. */
export async function* readPbf(file, source) {
  for await (const [type, bytes] of readBlocks(file)) {
    if (!bytes) throw damaged();
    if (type === 'OSMData') yield decode(() => parse(bytes, { withTags: true }));
    if (type !== 'OSMHeader') continue;
    const header = decode(() => HeaderBlock.read(new Pbf(bytes)));
    if (header.required_features.includes('HistoricalInformation')) {
      throw new UsageError('This is a history file. Import an extract of the present state.');
    }
    const seconds = header.osmosis_replication_timestamp;
    if (seconds) source.date ??= new Date(seconds * 1000).toJSON()?.slice(0, 10);
  }
}

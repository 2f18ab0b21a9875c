// Opens a file as a stream of bytes or text, unpacking gzip on the way.
import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { UsageError } from '../../usageError.js';

const HEAD_BYTES = 64 * 1024;
const CHUNK_BYTES = 256 * 1024;
const CAUSES = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name the files in it.',
  EACCES: 'The file may not be read.',
  Z_BUF_ERROR: 'The gzip file is cut off. Download it again.',
  Z_DATA_ERROR: 'The gzip file is damaged. Download it again.',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'The text is not UTF-8, or is cut off inside a character. In a spreadsheet, save it as "CSV UTF-8".',
};

const explained = (error) => (CAUSES[error.code] ? new UsageError(CAUSES[error.code]) : error);

async function isGzip(path) {
  const handle = await open(path);
  const { buffer } = await handle.read(Buffer.alloc(2), 0, 2, 0).finally(() => handle.close());
  return buffer.readUInt16BE() === 0x1f8b;
}

function containerOf(head) {
  if (head.slice(4, 20).includes('OSMHeader')) return 'pbf';
  if (/^(PK\p{Cc}|BZh\d)/u.test(head)) return 'archive';
  return { '<': 'xml', '{': 'json', '[': 'json' }[head.trimStart()[0]] ?? 'text';
}

/**
 * `head` is the start of the content and `container` its kind: pbf, xml, json or text.
 * `bytes()` and `text()` each read from the start, and `fractionRead()` says how far they are.
 */
export async function openFile(path) {
  let raw;
  async function* bytes() {
    try {
      const gzip = await isGzip(path);
      raw = createReadStream(path, { highWaterMark: CHUNK_BYTES });
      yield* gzip ? pipeline(raw, createGunzip({ chunkSize: CHUNK_BYTES }), () => {}) : raw;
    } catch (error) {
      throw explained(error);
    }
  }

  async function* text() {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    try {
      for await (const chunk of bytes()) yield decoder.decode(chunk, { stream: true });
      decoder.decode();
    } catch (error) {
      throw explained(error);
    }
  }

  const start = [];
  for await (const chunk of bytes()) {
    start.push(chunk);
    if (Buffer.concat(start).length >= HEAD_BYTES) break;
  }
  const head = new TextDecoder().decode(Buffer.concat(start).subarray(0, HEAD_BYTES));
  const container = containerOf(head);
  if (!head.trim()) throw new UsageError('The file is empty.');
  if (container === 'archive') {
    throw new UsageError('This is an archive or a workbook. Unpack it, or save it as "CSV UTF-8".');
  }
  const { size } = await stat(path);
  return { path, head, container, bytes, text, fractionRead: () => raw.bytesRead / size };
}

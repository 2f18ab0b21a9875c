// Streams the long list inside a JSON object, such as the features of GeoJSON.
import Assembler from 'stream-json/Assembler.js';
import Parser from 'stream-json/Parser.js';
import { UsageError } from '../../usageError.js';

const MAX_DEPTH = 50;

/**
 * Yields each member of the top-level list that has one of the `names`. The object's other members
 * are put into `outer` as they are met.
 */
export async function* readJsonList(file, names, outer = {}) {
  if (file.container !== 'json') throw new UsageError('This is not JSON.');
  const parser = new Parser({ streamValues: false });
  const assembler = new Assembler();
  let members = [];
  let listName;
  let tooDeep = false;
  parser.on('error', () => {});
  parser.on('data', (token) => {
    const opensList = assembler.depth === 1 && token.name === 'startArray';
    if (opensList && names.includes(assembler.key)) {
      listName = assembler.key;
      Object.assign(outer, assembler.current);
    }
    assembler.consume(token);
    tooDeep ||= assembler.depth > MAX_DEPTH;
    if (assembler.depth === 2 && assembler.stack[1] === listName && assembler.current.length > 0) {
      members.push(assembler.current.pop());
    }
  });
  // Tokens are handed over a tick after the write that made them.
  const settle = (cause, send) =>
    new Promise((resolve, reject) =>
      send((error) => (error ? reject(new UsageError(cause)) : setImmediate(resolve))),
    );

  for await (const text of file.text()) {
    await settle('The JSON is malformed.', (done) => parser.write(text, done));
    if (tooDeep) throw new UsageError(`The JSON is nested more than ${MAX_DEPTH} deep.`);
    yield* members;
    members = [];
  }
  await settle('The JSON is cut off or malformed at its end.', (done) => parser.end(done));
  yield* members;
  if (!listName) throw new UsageError(`The JSON has no list named "${names.join('" or "')}".`);
  Object.assign(outer, assembler.current);
}

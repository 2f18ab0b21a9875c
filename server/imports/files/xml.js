// Streams chosen elements of an XML document as small trees.
import { SaxesParser } from 'saxes';
import { UsageError } from '../../usageError.js';

const MAX_DEPTH = 50;

/**
 * Yields the root without its content, then each outermost element that has one of the `names`, as
 * `{name, attributes, children, text}`. Names lose their namespace prefix.
 */
export async function* readXmlElements(file, names) {
  if (file.container !== 'xml') throw new UsageError('This is not XML.');
  const parser = new SaxesParser();
  const wanted = new Set(names);
  const inside = [];
  let ready = [];
  let depth = 0;
  let cause = 'The XML is malformed';
  parser.on('error', (error) => {
    throw new UsageError(`${cause}, at line ${error.message}`);
  });
  parser.on('opentag', ({ name: fullName, attributes }) => {
    const name = fullName.slice(fullName.indexOf(':') + 1);
    const element = { name, attributes, children: [], text: '' };
    if (++depth > MAX_DEPTH) throw new UsageError(`The XML is nested more than ${MAX_DEPTH} deep.`);
    if (depth === 1) ready.push(element);
    else if (inside.length > 0 || wanted.has(name)) {
      inside.at(-1)?.children.push(element);
      inside.push(element);
    }
  });
  for (const event of ['text', 'cdata']) {
    parser.on(event, (text) => inside.length > 0 && (inside.at(-1).text += text));
  }
  parser.on('closetag', () => {
    depth--;
    const element = inside.pop();
    if (element && inside.length === 0) ready.push(element);
  });

  for await (const text of file.text()) {
    parser.write(text);
    yield* ready;
    ready = [];
  }
  cause = 'The XML is cut off';
  parser.close();
}

/** All elements of a name below an element, in document order. */
export const descendants = (element, name) =>
  element?.children.flatMap((child) => (child.name === name ? child : descendants(child, name))) ??
  [];

/** The text of the first element that is reached by going down through the names. */
export const textAt = (element, ...names) =>
  names.reduce((parent, name) => descendants(parent, name)[0], element)?.text.trim();

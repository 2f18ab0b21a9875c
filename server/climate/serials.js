// Registries write a range of serial numbers as text around a first and a last number.

const TWO_SERIALS = /^(.*?)(\d+)(\D*) ?(?: to |-|\.\.+) ?\1(\d+)\3$/;
const NUMBER_PAIRS = /(?<!\d)(?=(\d+)-(\d+)(?!\d))/g;
const DATE_OR_YEAR = /^(\d{4})?20(0[5-9]|[1-3]\d)$/;

/** `{series, first, last}`, where only `series` is set for text that shows no range. */
function readRange(serialRange) {
  const text = serialRange
    .toLowerCase()
    .replace(/\s*[-–—]\s*/g, '-')
    .replace(/\s+/g, ' ');
  const two = TWO_SERIALS.exec(text);
  if (two) return { series: `${two[1]}#${two[3]}`, first: BigInt(two[2]), last: BigInt(two[4]) };
  const pairs = [...text.matchAll(NUMBER_PAIRS)].filter(
    ([, first, last]) => !DATE_OR_YEAR.test(first) && BigInt(first) <= BigInt(last),
  );
  // Long numbers of one length are the range, wherever they stand. Else it closes the text.
  const pair = pairs.find(([, a, b]) => a.length === b.length && a.length > 5) ?? pairs.at(-1);
  if (!pair) return { series: text };
  const [, first, last] = pair;
  const rest = text.slice(pair.index + first.length + 1 + last.length);
  return {
    series: `${text.slice(0, pair.index)}#${rest}`,
    first: BigInt(first),
    last: BigInt(last),
  };
}

/** Whether two serial ranges share a credit. */
export function serialsOverlap(one, other) {
  const [a, b] = [one, other].map(readRange);
  return (
    a.series === b.series && (a.first === undefined || (a.first <= b.last && b.first <= a.last))
  );
}

// What an import of one file did, what it left out, and why.

const EXAMPLES = 3;
const MAX_REASONS = 100;
const GROUPS = {
  leftOut: 'Left out',
  faults: 'Skipped as faulty',
  doubts: 'Imported with the price unknown',
  notes: 'Notes',
};

/** Each group is a list of `{reason, count, examples}`. */
export const emptyReport = () => ({
  carParks: 0,
  added: 0,
  matched: 0,
  updated: 0,
  unlisted: 0,
  priced: 0,
  pricesChanged: 0,
  places: 0,
  ...Object.fromEntries(Object.keys(GROUPS).map((group) => [group, []])),
});

/** Counts a row under its reason in a group, and keeps the first few as examples. */
export function tally(group, reason, example) {
  const find = (wanted) => group.find((entry) => entry.reason === wanted);
  const named = find(reason) || group.length < MAX_REASONS ? reason : 'other reasons';
  if (!find(named)) group.push({ reason: named, count: 0, examples: [] });
  const entry = find(named);
  if (++entry.count <= EXAMPLES) entry.examples.push(example);
}

export const totalOf = (group) => group.reduce((sum, { count }) => sum + count, 0);
export const commonestFirst = (group) => group.toSorted((a, b) => b.count - a.count);

export const describeEntry = ({ reason, count, examples }) =>
  `${reason} (${examples.join(', ')}${count > examples.length ? ', …' : ''})`;

export function formatReport({ path, source, report }) {
  const { carParks, added, matched, updated, unlisted, priced, pricesChanged, places } = report;
  const unchanged = carParks - added - matched - updated;
  return [
    `${path}: ${source.name}, ${source.date ?? 'undated'}`,
    `  Imported ${carParks} car parks: ${added} new, ${matched} known from another source, ${updated} updated, ${unchanged} unchanged`,
    `  With a price: ${priced} (${pricesChanged} prices added, changed or removed)`,
    ...(unlisted > 0 ? [`  Taken off the map: ${unlisted}`] : []),
    `  Places for search: ${places}`,
    ...Object.entries(GROUPS)
      .filter(([group]) => report[group].length > 0)
      .flatMap(([group, title]) => [
        `  ${title}: ${totalOf(report[group])}`,
        ...commonestFirst(report[group]).map(
          (entry) => `    ${String(entry.count).padStart(6)}  ${describeEntry(entry)}`,
        ),
      ]),
  ].join('\n');
}

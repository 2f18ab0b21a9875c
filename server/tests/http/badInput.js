// Bad values for a field, made from its schema in the OpenAPI document.

const HUGE = 1e30;
const NESTED = JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`);

const typeOf = (schema) => [schema.type].flat().find((type) => type !== 'null');
const isNumber = (schema) => ['integer', 'number'].includes(typeOf(schema));
const defined = (values) => values.filter((value) => value !== undefined && !Number.isNaN(value));

function refusedScalars(schema) {
  if (isNumber(schema)) {
    const fraction = typeOf(schema) === 'integer' ? 1.5 : undefined;
    return defined(['many', HUGE, -HUGE, schema.minimum - 1, schema.maximum + 1, fraction]);
  }
  return ['a\0b', 'x'.repeat(schema.maxLength ? schema.maxLength + 1 : 6000)];
}

/** What the server must refuse in a query or header. A list is a repeated key. */
export const refusedTexts = (schema, good = '1') => [...refusedScalars(schema), [good, good]];

/** What the server must refuse in a JSON body, in the field itself and in its parts. */
export function refusedValues(schema) {
  const parts = Object.entries(schema.properties ?? {}).flatMap(([name, part]) =>
    refusedValues(part).map((value) => ({ [name]: value })),
  );
  const items = schema.items ? refusedValues(schema.items).map((value) => [value]) : [];
  return [...refusedScalars(schema), NESTED, ...parts, ...items];
}

/** Values at the edge of a schema. The server may take or refuse them, and must not fail. */
export function edgeValues(schema) {
  if (isNumber(schema)) {
    return defined([schema.minimum, schema.maximum, 0, -1, 2 ** 31, Number.MAX_SAFE_INTEGER]);
  }
  if (schema.format === 'date-time') {
    return ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2031-02-30T10:00:00Z', null];
  }
  if (schema.format === 'date') return ['0000-01-01', '9999-12-31', '2031-02-30'];
  if (schema.items) return [[], ...edgeValues(schema.items).map((value) => [value])];
  if (typeOf(schema) === 'boolean' || schema.enum) return ['', null];
  return ['', 'a\ud800', `%_\\'"(`, '__proto__', '9'.repeat(30), null];
}

export const BAD_PATH_PARTS = ['%00', '%E0%A4%A', '-1', "'%22", '__proto__', 'x'.repeat(6000)];

export const BAD_BODIES = [
  '{"open": ',
  '[]',
  '"text"',
  '{"a":'.repeat(15_000),
  JSON.stringify({ padding: 'x'.repeat(110_000) }),
];

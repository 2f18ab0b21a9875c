// A mapping says which of a file's columns hold what, so that a new source needs no code.
import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { currencySchema, textSchema } from '@kerbwise/rules/schemas';
import { tariffFields } from '@kerbwise/rules/tariff';
import { z } from 'zod';
import { UsageError } from '../../usageError.js';

const SHIPPED = fileURLToPath(new URL('../mappings', import.meta.url));

// A column's name, or a text with names in braces: "{street} {number}".
const template = textSchema(300);
const words = z.array(z.string()).min(1);
const testFields = {
  column: textSchema(100),
  is: words.optional(),
  isNot: words.optional(),
  contains: words.optional(),
};
const hasOneTest = [
  (test) => [test.is, test.isNot, test.contains].filter(Boolean).length === 1,
  'Give one of is, isNot and contains',
];
const condition = z.strictObject(testFields).refine(...hasOneTest);
const reasoned = z.strictObject({ ...testFields, because: textSchema(100) }).refine(...hasOneTest);

const FIELDS = `id name address town lat lng position capacity maxHeight evCharging openingHours
  zoneCode provider currency ratePerHour minCharge dailyCap priceText date`.split(/\s+/);

export const mappingSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z][a-z0-9-]{0,39}$/, 'Use lower-case letters, digits and hyphens'),
    name: textSchema(80),
    credit: textSchema(200).optional(),
    url: z.url({ protocol: /^https?$/ }).optional(),
    licence: textSchema(100).optional(),
    format: z.enum(['csv', 'geojson']).optional(),
    columns: z
      .strictObject(Object.fromEntries(FIELDS.map((field) => [field, template.optional()])))
      .refine(({ lat, lng }) => Boolean(lat) === Boolean(lng), 'Give both lat and lng'),
    totals: z.record(z.string().regex(/^[1-9]\d{0,5}$/, 'Use minutes'), template).optional(),
    currency: currencySchema.optional(),
    stepMinutes: tariffFields.stepMinutes,
    leaveOut: z.array(reasoned).optional(),
    free: condition.optional(),
    freeOnCondition: condition.optional(),
    paid: condition.optional(),
    customersOnly: condition.optional(),
  })
  .refine(({ totals, columns }) => !(totals && columns.ratePerHour), {
    error: 'Give either totals or columns.ratePerHour',
  });

export const shippedMappings = () => readdirSync(SHIPPED).map((file) => path.parse(file).name);

/** Reads a mapping from a file relative to `folder`, or else a shipped one by its name. */
export async function loadMapping(name, folder) {
  const read = (file) => readFile(file).catch(() => null);
  const shipped = shippedMappings().find((one) =>
    [one, `${one}.json`].includes(name.toLowerCase()),
  );
  const bytes =
    (await read(path.resolve(folder, name))) ??
    (shipped && (await read(path.join(SHIPPED, `${shipped}.json`))));
  if (!bytes) {
    throw new UsageError(
      `There is no mapping ${name}. Name a file, or one of: ${shippedMappings().join(', ')}.`,
    );
  }
  try {
    return mappingSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    const faults = error.issues ? z.prettifyError(error) : `It is not JSON: ${error.message}`;
    throw new UsageError(`The mapping ${name} is wrong.\n${faults}`);
  }
}

// The app's locale files against each other, and against the refusals that the API declares.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '@kerbwise/rules/product';
import { startTestServer } from '../support/server.js';

const LOCALES = new URL('../../../mobile/locales/', import.meta.url);
const NOT_CALLED_BY_THE_APP = /^(\/api)?\/(operator|sandbox)\//;

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));

const textsOf = (language) =>
  readdirSync(new URL(language, LOCALES))
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) =>
      flatten(JSON.parse(readFileSync(new URL(`${language}/${file}`, LOCALES))), file),
    );

const shapeOf = (language) =>
  Object.fromEntries(
    textsOf(language).map(([key, text]) => [
      key,
      text && [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );

for (const language of LANGUAGES.filter((name) => name !== 'en')) {
  test(`${language} has every key and placeholder of English`, () => {
    assert.deepEqual(shapeOf(language), shapeOf('en'));
  });
}

test('every refusal that the app can meet has a translation', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { paths } = await server.api.ok.get('/openapi.json');
  const codes = Object.entries(paths)
    .filter(([path]) => !NOT_CALLED_BY_THE_APP.test(path))
    .flatMap(([, operations]) => Object.values(operations))
    .flatMap(({ responses }) => Object.entries(responses))
    .filter(
      ([status, { description }]) => status >= 400 && /^[a-z_]+(, [a-z_]+)*$/.test(description),
    )
    .flatMap(([, { description }]) => description.split(', '));
  assert.ok(codes.includes('price_changed'));
  const translated = textsOf('en').map(([key]) => key.split('.json.refusals.')[1]);
  assert.deepEqual([...new Set(codes.filter((code) => !translated.includes(code)))], []);
});

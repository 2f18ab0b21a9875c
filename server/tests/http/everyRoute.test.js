import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PRIVATE } from '../support/fullAccount.js';
import { startTestServer } from '../support/server.js';
import { dumpTables } from '../support/tables.js';
import { BAD_BODIES, BAD_PATH_PARTS, edgeValues, refusedTexts, refusedValues } from './badInput.js';
import { routeTable, send } from './routeTable.js';

const server = await startTestServer({ SANDBOX_SIGN_IN: 'password' });
after(server.close);
const { owner, operator, photo, routes: allRoutes } = await routeTable(server);
const stranger = await server.newUser('Stranger');
const routes = allRoutes.filter(({ access }) => access !== 'local');

const BOOKKEEPING = ['secrets', 'rate_limits', 'operator_actions'];
const CACHES = [
  'stored_cells',
  'stale_cells',
  'square_counts',
  'catalogue_changes',
  'partner_areas',
  'partner_health',
];
const OWN_ACCOUNT_CHANGES = [
  'post /auth/sign-out',
  'patch /account',
  'delete /account',
  'post /vehicles',
  'post /spaces',
  'put /bank-account',
];
const OPEN_TO_EVERY_USER = [
  'get /locations/{id}',
  'get /coverage/{countryCode}',
  'get /spaces/{id}/listing',
  'get /earnings/accrued/{currency}',
  'get /earnings/accrued/{currency}/lines',
];

const having = (...kinds) => routes.filter(({ access }) => kinds.includes(access));
const entitledTo = ({ access }) => ({ user: owner, operator, public: server.api })[access];
const isRefusal = ({ status }) => status >= 400 && status < 500;
const doesNotFail = ({ status }) => status < 500;

/** Sends each `[client, route, changes]`, and fails with all whose answer is not `expected`. */
async function assertAnswers(calls, expected) {
  assert.ok(calls.length > 0);
  const faults = [];
  for (const [client, route, changes] of calls) {
    const answer = await send(client, route, changes);
    const shown = JSON.stringify(answer.body);
    const leaks =
      ![owner, operator].includes(client) &&
      Object.values(PRIVATE).some((secret) => shown.includes(secret));
    if (leaks || !expected(answer, route)) {
      const sent = JSON.stringify(changes ?? {}).slice(0, 80);
      faults.push(`${route.name} ${sent}: ${answer.status} ${shown.slice(0, 120)}`);
    }
  }
  assert.deepEqual(faults, []);
}

async function assertHarmless(calls, expected) {
  const records = () => dumpTables(server.db, [...BOOKKEEPING, ...CACHES]);
  const before = await records();
  await assertAnswers(calls, expected);
  assert.deepEqual(await records(), before);
}

/** One call by someone entitled for each of `valuesOf(field, route)` in each field in `places`. */
const fieldByField = (places, valuesOf) =>
  routes.flatMap((route) =>
    route.fields
      .filter((field) => places.includes(field.in))
      .flatMap((field) =>
        valuesOf(field, route).map((value) => [
          entitledTo(route),
          route,
          { [field.in]: { [field.name]: value } },
        ]),
      ),
  );

test("the table's requests reach the owner's records", () =>
  assertAnswers(
    having('user', 'operator')
      .filter(({ method }) => method === 'get')
      .map((route) => [entitledTo(route), route]),
    ({ status }) => status === 200,
  ));

test('without a token only public routes answer', () =>
  assertHarmless(
    routes.map((route) => [server.api, route]),
    (answer, { access }) => (access === 'public' ? doesNotFail(answer) : answer.status === 401),
  ));

test("operators' routes refuse everyone else", () =>
  assertHarmless(
    having('operator').map((route) => [stranger, route]),
    ({ status }) => status === 403,
  ));

test("another user neither sees nor changes the owner's records", () =>
  assertHarmless(
    having('user')
      .filter(({ name }) => !OWN_ACCOUNT_CHANGES.includes(name))
      .map((route) => [stranger, route]),
    (answer, { name }) =>
      name.includes('{') && !OPEN_TO_EVERY_USER.includes(name)
        ? answer.status === 404
        : doesNotFail(answer),
  ));

test("another user cannot list a space with the owner's photo", () =>
  assertHarmless(
    [
      [
        stranger,
        routes.find(({ name }) => name === 'post /spaces'),
        { body: { photos: [photo.id] } },
      ],
    ],
    ({ body }) => body.code === 'unknown_photo',
  ));

test('a malformed path is refused', () =>
  assertHarmless(
    fieldByField(['path'], () => BAD_PATH_PARTS),
    isRefusal,
  ));

test('a malformed, oversized, repeated or out-of-range query or header is refused', () =>
  assertHarmless(
    [
      ...fieldByField(['query'], ({ name, schema }, { good }) =>
        refusedTexts(schema, good.query[name]),
      ),
      ...fieldByField(['header'], () => ['x'.repeat(6000)]),
    ],
    isRefusal,
  ));

test('a malformed, oversized, deeply nested or out-of-range body is refused', () =>
  assertHarmless(
    [
      ...fieldByField(['body'], ({ schema }) => refusedValues(schema)),
      ...routes
        .filter(({ type }) => type)
        .flatMap((route) => BAD_BODIES.map((raw) => [entitledTo(route), route, { raw }])),
    ],
    isRefusal,
  ));

// Last, because values that are taken change the records.
test('values at the edge of a schema never make the server fail', () =>
  assertAnswers(
    fieldByField(['query', 'body'], ({ schema }) => edgeValues(schema)),
    doesNotFail,
  ));

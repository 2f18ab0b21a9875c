// Every route of the OpenAPI document, with a well-formed request that names one owner's records.
import { randomUUID } from 'node:crypto';
import { RETURN_ADDRESSES } from '@kerbwise/rules/account';
import { batchFields } from '../support/climate.js';
import { accountIn } from '../support/earnings.js';
import { LISTED, PRIVATE, at, fullAccount } from '../support/fullAccount.js';
import { park } from '../support/sessions.js';
import { spaceFields } from '../support/spaces.js';

let cars = 0;

// What a body needs beyond its required fields, and what must differ from one call to the next.
const MORE_BODY = {
  'post /quotes': () => ({ durationMinutes: 60 }),
  'post /sessions': () => ({ durationMinutes: 60 }),
  'post /vehicles': () => ({ plate: `NEW${cars++}` }),
  'post /operator/climate-batches': batchFields,
};

/** Values for path parameters, by the words before them, and for required fields, by name. */
async function ownersRecords(server) {
  const account = await fullAccount(server);
  const { owner, neighbour, partner, stay, photo, hosting, payout, file } = account;
  const request = { offerId: neighbour.offerId, durationMinutes: 60 };
  const open = await park(owner, request);
  const guest = await hosting.startStay({ start: at('15:00'), durationMinutes: 60 });
  const idIn = async (table) => (await server.db.one(`SELECT id FROM ${table}`)).id;
  const news = await server.db.many('SELECT id FROM host_news WHERE host_id = $1', [owner.user.id]);
  const keyed = 'SELECT idempotency_key AS key FROM sessions WHERE id = $1';
  const inPath = {
    'bookings/{sessionId}': guest.id,
    'by-key/{key}': (await server.db.one(keyed, [open.id])).key,
    'climate/sessions/{id}': stay.id,
    'operator/sessions/{id}': stay.id,
    'sessions/{id}': open.id,
    'locations/{id}': hosting.space.locationId,
    'coverage/{countryCode}': 'DE',
    'providers/{id}': partner.id,
    'partners/{id}': partner.id,
    'vehicles/{id}': owner.vehicle.id,
    'spaces/{id}': hosting.space.id,
    'photos/{id}': photo.id,
    '/{size}': 'small',
    'reports/{id}': await idIn('problem_reports'),
    'accrued/{currency}': 'EUR',
    'payouts/{id}': payout.id,
    'payout-runs/{id}': payout.runId,
    'payout-files/{id}': file.id,
    'host-debts/{id}': owner.user.id,
  };
  const byName = {
    ...batchFields(),
    ...spaceFields(LISTED),
    ...accountIn('NL'),
    ...request,
    ...{ south: 52.5, west: 13.3, north: 52.6, east: 13.5, q: 'Berlin', code: '4711', year: 2031 },
    ...{ plate: PRIVATE.plate, isGreen: true, amountMinor: 1, reason: 'Why', text: 'Blocked' },
    vehicleId: owner.vehicle.id,
    terms: (await owner.ok.post('/quotes', request)).terms,
    plannedEnd: at('12:00'),
    ids: news.map(({ id }) => id),
    'idempotency-key': randomUUID(),
    redirect_uri: RETURN_ADDRESSES.phone,
    code_challenge: 'c'.repeat(43),
    code_challenge_method: 'S256',
    state: 'visit',
    link: 'unknown',
  };
  return { ...account, inPath, byName };
}

/** Gives the owner, their photo, an operator, and the routes as `{name, access, fields, good}`. */
export async function routeTable(server) {
  const { owner, operator, photo, inPath, byName } = await ownersRecords(server);
  const { paths, components } = await server.api.ok.get('/openapi.json');
  const resolved = (schema) => components.schemas[schema?.$ref?.split('/').at(-1)] ?? schema;

  function describe(path, method, { parameters = [], requestBody, 'x-access': access }) {
    const name = `${method} ${path}`;
    const [type, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const body = resolved(content?.schema);
    const fields = [
      ...parameters,
      ...Object.entries(body?.properties ?? {}).map(([field, schema]) => ({
        in: 'body',
        name: field,
        schema: resolved(schema),
        required: body.required?.includes(field),
      })),
    ];
    const good = { path: {}, query: {}, header: {}, body: type && {} };
    for (const field of fields.filter(({ required }) => required)) {
      const fits = (words) => words.endsWith(`{${field.name}}`) && path.includes(words);
      const value =
        field.in === 'path' ? inPath[Object.keys(inPath).find(fits)] : byName[field.name];
      if (value === undefined && access !== 'local') throw new Error(`${name}: no ${field.name}`);
      good[field.in][field.name] = value;
    }
    return { name, method, path, access, type, fields, good };
  }

  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => describe(path, method, operation)),
  );
  return { owner, operator, photo, routes };
}

/** Sends a route's good request with `changes` in its `path`, `query`, `header` or `body`. */
export function send(client, { name, method, path, type, good }, changes = {}) {
  const merged = (place) => ({ ...good[place], ...changes[place] });
  const address = path.replace(/{(\w+)}/g, (_, key) => merged('path')[key]);
  const query = new URLSearchParams(
    Object.entries(merged('query')).flatMap(([key, value]) =>
      [value].flat().map((each) => [key, each]),
    ),
  );
  const fields = { ...good.body, ...MORE_BODY[name]?.(), ...changes.body };
  const body = changes.raw ?? (type && JSON.stringify(fields));
  const headers = { ...merged('header'), ...(type && { 'content-type': type }) };
  return client[method](`${address}?${query}`, body, headers);
}

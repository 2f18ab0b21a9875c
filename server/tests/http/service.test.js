import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

test('health names the mode and the build', async () => {
  const { status, sandbox, build } = await server.api.ok.get('/health');
  assert.deepEqual({ status, sandbox }, { status: 'ok', sandbox: true });
  assert.match(build, /^\d+\.\d+\.\d+/);
});

test('the OpenAPI document carries the limits that validate requests', async () => {
  const { paths } = await server.api.ok.get('/openapi.json');
  const { schema } = paths['/sandbox/users'].post.requestBody.content['application/json'];
  assert.equal(schema.properties.name.maxLength, 80);
});

test('every answer tells the time of the held clock', async () => {
  await server.setClock('2027-03-01T08:00:00+01:00');
  const { headers } = await server.api.get('/health/ping');
  assert.equal(headers.get('x-server-time'), '2027-03-01T07:00:00.000Z');
});

test('refusals have one shape', async () => {
  assertRefused(await server.api.get('/account'), 401, 'unauthorised');
  assertRefused(await server.api.get('/nothing'), 404, 'not_found');
  const answer = await server.api.post('/sandbox/users', { name: ' ' });
  assertRefused(answer, 422, 'invalid_input');
  assert.deepEqual(answer.body.fields, { name: 'Cannot be empty' });
});

test('sandbox controls refuse what a web page or a proxy could send', async () => {
  assertRefused(await server.api.post('/sandbox/users', '{"name":"x"}'), 415, 'malformed_request');
  const proxied = { 'x-forwarded-for': '127.0.0.2' };
  assertRefused(await server.api.post('/sandbox/users', { name: 'x' }, proxied), 403, 'forbidden');
});

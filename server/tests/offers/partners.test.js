import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import express from 'express';
import { NoAnswer } from '../../http/outbound.js';
import { serveOnLoopback } from '../../sandbox/loopback.js';
import { assertRefused } from '../support/client.js';
import { addPartner, feedOffer, offersAround } from '../support/offers.js';
import { startTestServer } from '../support/server.js';
import { newDriver, park } from '../support/sessions.js';

// A partner from the settings, whose answers the tests dictate and whose calls they count.
const outside = { calls: [], answer: null };
const listener = await serveOnLoopback(
  express().use((req, res) => {
    outside.calls.push(req);
    outside.answer(res);
  }),
);
const server = await startTestServer({
  PARTNERS: JSON.stringify([{ id: 'outside', name: 'Outside', url: listener.url, key: 'secret' }]),
});
after(() => server.close().then(listener.close));
const { offers, partners } = server.features;
const [user, operator] = [await server.newUser(), await server.newOperator()];

const atMinute = (minute) => server.setClock(new Date(Date.UTC(2027, 0, 12, 9, minute)));
let spot;
let spots = 0;
beforeEach(async () => {
  // The middle of an area that no other test uses.
  spot = { ref: `spot-${++spots}`, lat: 51.05, lng: 8.08 + spots * 0.16 };
  Object.assign(outside, { calls: [], answer: (res) => res.json({ offers: [] }) });
  partners.resetBreaker('outside');
  await atMinute(0);
});

const look = () => offersAround(user, spot);
const totals = async () => (await look()).offers.map((offer) => offer.totalMinor);
const rowOf = (fields) => ({ location: spot, ...fields });
const sell = (id, fields) => addPartner(server, { id, offers: [rowOf(fields)] });
const healthOf = async (id) =>
  (await operator.ok.get('/operator/providers')).find((provider) => provider.id === id);

test('an area is asked for once, again at 15 minutes, and again if the clock goes back', async () => {
  await Promise.all(Array.from({ length: 10 }, look));
  const [{ headers, query }] = outside.calls;
  assert.equal(headers.authorization, 'Bearer secret');
  assert.ok(query.south < spot.lat && query.north > spot.lat);
  assert.ok(query.west < spot.lng && query.east > spot.lng);
  for (const [minute, calls] of [
    [14, 1],
    [15, 2],
    [29, 2],
    [-600, 3],
  ]) {
    await atMinute(minute);
    await look();
    assert.equal(outside.calls.length, calls, `at minute ${minute}`);
  }
});

test('an offer keeps its id through a new price, a withdrawal and its return', async () => {
  const { offer, update } = await sell('steady');
  await update({ offers: [rowOf({ ratePerHourMinor: 250 })] });
  assert.deepEqual(await totals(), [400]);
  await atMinute(15);
  assert.deepEqual(await totals(), [500]);
  await update({ offers: [] });
  await atMinute(30);
  assert.deepEqual((await look()).locations, []);
  assertRefused(await user.post('/quotes', { offerId: offer.id }), 409, 'offer_gone');
  await update({ offers: [rowOf()] });
  await atMinute(45);
  assert.equal((await look()).offers[0].id, offer.id);
});

test('an offer past its validity is hidden', async () => {
  await sell('brief', { validForMinutes: 5 });
  await atMinute(6);
  assert.deepEqual(await totals(), []);
});

test('a sale asks the partner whatever the age, and the map learns the answer', async () => {
  const { offer, update } = await sell('changing');
  const rateNow = async (options) =>
    (await offers.forSale(offer.id, options)).offer.tariff.ratePerHourMinor;
  await update({ offers: [rowOf({ ratePerHourMinor: 150 })] });
  assert.deepEqual([await rateNow(), await rateNow({ fresh: true })], [200, 150]);
  assert.deepEqual(await totals(), [300]);

  await update({ mode: 'garbled' });
  await assert.rejects(rateNow({ fresh: true }), NoAnswer);
  await update({ mode: 'ok', offers: [] });
  await assert.rejects(rateNow({ fresh: true }), { code: 'offer_gone' });
  assert.deepEqual(await totals(), []);
  await assert.rejects(offers.forSale(randomUUID()), { status: 404 });
});

test('terms that have not changed are confirmed at the first try, however old the offer', async () => {
  const bands = [{ days: [2], from: '08:00', to: '18:00', ratePerHourMinor: 300 }];
  const fee = { maxMinor: 500, basisPoints: 1000, fixedMinor: null };
  const { offer } = await sell('unchanged', { bands, fee, openingHours: 'Mo-Su 06:00-24:00' });
  for (const minute of [0, 20, 200]) {
    await atMinute(minute);
    const session = await park(await newDriver(server), { offerId: offer.id, durationMinutes: 60 });
    assert.equal(session.amountMinor, 330);
  }
});

test('slow and garbled partners are left out and named, and return when they answer', async () => {
  await sell('sound', { ratePerHourMinor: 100 });
  const [slow, garbled] = [await sell('slow'), await sell('garbled')];
  await Promise.all([slow.update({ mode: 'timeout' }), garbled.update({ mode: 'garbled' })]);
  await atMinute(15);
  const answer = await look();
  assert.deepEqual(
    [answer.offers.map((offer) => offer.providerId), answer.partialProviders],
    [['sound'], true],
  );
  assert.deepEqual(answer.unavailableProviders, ['garbled', 'slow']);
  await Promise.all([slow.update({ mode: 'ok' }), garbled.update({ mode: 'ok' })]);
  assert.deepEqual([await totals(), (await look()).partialProviders], [[200, 400, 400], false]);
});

test('five failures of any kind open the breaker, but a Stop is still sent', async () => {
  const failures = [
    (res) => res.status(500).json({}),
    (res) => res.status(401).json({ offers: [] }),
    (res) => res.json({ offers: 'none' }),
    (res) => res.end(),
    (res) => res.destroy(),
  ];
  for (const answer of [...failures, outside.answer]) {
    outside.answer = answer;
    assert.deepEqual((await look()).unavailableProviders, ['Outside']);
  }
  const { breaker, failures: counted } = await healthOf('outside');
  assert.deepEqual([outside.calls.length, breaker, counted], [5, 'open', 5]);
  outside.answer = (res) => res.json({ accepted: true });
  await partners.stop('outside', { sessionId: randomUUID(), endedAt: new Date() });
  assert.equal(outside.calls.length, 6);
});

test('bad rows are dropped and counted, and the rest are kept', async () => {
  const good = feedOffer(rowOf({ ref: 'good' }));
  const bad = [
    null,
    'text',
    good,
    ...[
      { ratePerHourMinor: -1 },
      { ratePerHourMinor: '200' },
      { ratePerHourMinor: undefined },
      { currency: 'XXX' },
      { zoneCode: 'a\0b' },
      { openingHours: [{ days: [8], from: '1', to: '2' }] },
      { location: { ...spot, lat: null } },
    ].map((fields, i) => feedOffer(rowOf({ ref: `bad-${i}`, ...fields }))),
  ];
  outside.answer = (res) => res.json({ offers: [good, ...bad] });
  const answer = await look();
  assert.deepEqual([answer.offers.length, answer.offers[0].demo], [1, false]);
  const health = await healthOf('outside');
  assert.equal(health.droppedRows, bad.length);
  assert.match(health.lastDroppedRow, /^Row 11, location\.lat/);
  const { countries } = await user.ok.get('/coverage');
  assert.equal(countries[0].bookable, 1);
});

test("a stand-in's sessions are idempotent, and a stop blocks a late start", async () => {
  const { update } = await sell('desk');
  const [start, end] = [new Date('2027-01-12T09:00Z'), new Date('2027-01-12T11:00Z')];
  const begin = (sessionId) =>
    partners.start('desk', { sessionId, offerRef: 'x', plate: 'AB-123', start, end });
  const [sessionId, late] = [randomUUID(), randomUUID()];
  const started = await begin(sessionId);
  assert.deepEqual([started.accepted, await begin(sessionId)], [true, started]);
  assert.deepEqual(await partners.extend('desk', { sessionId, end }), { accepted: true });
  for (const endedAt of [end, start, end]) await partners.stop('desk', { sessionId, endedAt });
  const books = await server.db.many(
    `SELECT * FROM sandbox_partner_sessions WHERE partner_id = 'desk'`,
  );
  assert.deepEqual(books[0].endedAt, start);
  assert.doesNotMatch(JSON.stringify(books), /AB-123/);

  await partners.stop('desk', { sessionId: late, endedAt: start });
  assert.deepEqual(await begin(late), { accepted: false });
  await update({ mode: 'refuse' });
  assert.deepEqual(await begin(randomUUID()), { accepted: false });
});

test('the controls scale prices, and refuse the id of a provider that is no stand-in', async () => {
  await sell('scaled');
  await server.api.ok.patch('/sandbox/partners/scaled', { pricePercent: 125 });
  await atMinute(15);
  assert.deepEqual(await totals(), [500]);
  for (const id of ['private', 'outside']) {
    const answer = await server.api.put(`/sandbox/partners/${id}`, { name: 'X', offers: [] });
    assertRefused(answer, 409, 'provider_exists');
  }
  assertRefused(await server.api.patch('/sandbox/partners/nobody', {}), 404, 'not_found');
});

import { randomUUID } from 'node:crypto';

let cars = 0;

/** A new user with a car, which is `driver.vehicle`. */
export async function newDriver(server, vehicle) {
  const driver = await server.newUser();
  const car = { plate: `T${cars++}`, country: 'SE', isEv: false, ...vehicle };
  return { ...driver, vehicle: await driver.ok.post('/vehicles', car) };
}

/** Confirms a stay (`offerId`, `durationMinutes`…) and gives the answer. Quotes it unless it has `terms`. */
export async function confirm(driver, stay, key = randomUUID()) {
  const { terms } = stay.terms ? stay : await driver.ok.post('/quotes', stay);
  const request = { vehicleId: driver.vehicle?.id, ...stay, terms };
  return driver.post('/sessions', request, { 'idempotency-key': key });
}

/** Starts or books a stay, and gives the session. */
export async function park(driver, stay) {
  const { status, body } = await confirm(driver, stay);
  if (status !== 201) throw new Error(`Confirm answered ${status} ${JSON.stringify(body)}`);
  return body;
}

export const setPayments = (server, mode, delayMs) =>
  server.api.ok.put('/sandbox/payments', { mode, delayMs });

/** The gateway's books in one currency, as `{held, captured, refunded}`. */
export async function gatewayBooks(server, currency) {
  const books = await server.api.ok.get('/sandbox/payments');
  return {
    held: books.heldMinor[currency] ?? 0,
    captured: books.capturedMinor[currency] ?? 0,
    refunded: books.refundedMinor[currency] ?? 0,
  };
}

/** Every session of a driver, newest first. */
export async function allSessions(driver) {
  const sessions = [];
  for (let after = ''; after !== null;) {
    const { items, nextCursor } = await driver.ok.get(`/sessions?limit=200${after}`);
    sessions.push(...items);
    after = nextCursor && `&cursor=${nextCursor}`;
  }
  return sessions;
}

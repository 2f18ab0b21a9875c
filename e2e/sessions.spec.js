import { STOCKHOLM, addPartner } from '../server/tests/support/offers.js';
import {
  allSessions,
  gatewayBooks,
  newDriver,
  park,
  setPayments,
} from '../server/tests/support/sessions.js';
import { liveSpace } from '../server/tests/support/spaces.js';
import { expect, test } from './support/fixtures.js';
import { mapAt, pin } from './support/map.js';
import {
  SMALL_PHONE,
  button,
  checkScreen,
  enlargeText,
  openTab,
  screenshot,
  shown,
} from './support/screens.js';
import { addVehicle, confirmParking, startAt } from './support/sessions.js';

let places = 0;

/** A partner with one offer, at a place of its own. */
async function partnerWith(server, fields) {
  const location = { ref: `place-${++places}`, lat: 52.3 + places / 50, lng: 13.4 };
  const row = { location, ...fields };
  const partner = await addPartner(server, { id: `p${places}`, name: 'Alpha Park', offers: [row] });
  return { ...partner, location, row };
}

test.beforeEach(async ({ server }) => {
  await setPayments(server, 'authorise');
  await server.setClock('2027-03-02T09:00:00+01:00');
});

test('checks 1, 2 and 4: a new driver adds a car, parks Green and finds the figure in History', async ({
  page,
  server,
  driver,
}) => {
  const { offer, location } = await partnerWith(server, { isGreen: true });
  await driver.open(mapAt({ ...location, name: 'Rathaus' }));
  await expect(pin(page, 'Rathaus')).toBeVisible();
  await openTab(page, 'Parking');
  await button(page, 'Vehicles').click();
  await expect(shown(page, 'No vehicles yet')).toBeVisible();
  await button(page, 'Add vehicle').click();
  await addVehicle(page, 'a');
  await expect(page.getByRole('alert')).toContainText('2 to 10');
  await checkScreen(page, 'vehicle-form');
  await addVehicle(page, 'ab-123', { ev: true });
  await expect(button(page, /AB-123.*EV/)).toBeVisible();
  expect(await driver.ok.get('/vehicles')).toMatchObject([{ plate: 'AB-123', isEv: true }]);

  await page.goto(startAt(offer));
  await expect(page.getByRole('radio', { name: 'AB-123' })).toBeChecked();
  await expect(shown(page, /1\.6\skg/).first()).toBeVisible();
  await checkScreen(page, 'start-session');
  await confirmParking(page);

  await server.setClock('2027-03-02T11:30:00+01:00');
  await page.goto('/history');
  const row = button(page, /Rathaus/);
  await expect(row).toContainText('€4.00');
  await expect(row).toContainText(/1\.6\skg/);
  await checkScreen(page, 'history');
});

test('a car added in place is parked, extended and stopped, and its receipt copied', async ({
  page,
  context,
  server,
  driver,
}) => {
  const { offer } = await partnerWith(server, {
    isGreen: true,
    evExtraPerHourMinor: 100,
    fee: { fixedMinor: 25 },
  });
  await driver.open(startAt(offer, 60));
  await addVehicle(page, 'm ab 1234');
  await page.getByRole('checkbox', { name: /Charge the car/ }).click();
  await expect(shown(page, '€3.25').first()).toBeVisible();
  await confirmParking(page);

  await server.setClock('2027-03-02T09:20:00+01:00');
  await page.reload();
  await expect(page.getByRole('timer')).toContainText('0:20:');
  await expect(shown(page, 'Goes up to €2.50 after 09:30')).toBeVisible();
  await checkScreen(page, 'parking');
  await button(page, 'Extend').click();
  await expect(shown(page, '+€1.50')).toBeVisible();
  await checkScreen(page, 'extend');
  await button(page, 'Extend to 10:30').click();
  await expect(shown(page, 'Extended to 10:30')).toBeVisible();

  await button(page, 'Stop').click();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain('Parking: €1.00\nEV charging: €0.50\nProvider’s fee: €0.25\nTotal: €1.75');
  expect(text).toMatch(/M-AB1234[^]*0\.267\skg CO₂ compensated/);
  await checkScreen(page, 'receipt');
});

test('check 5: a changed price needs a second confirmation', async ({ page, server, openAs }) => {
  const { offer, update, row } = await partnerWith(server);
  const driver = await newDriver(server);
  await openAs(driver, startAt(offer));
  await expect(button(page, 'Confirm')).toBeEnabled();
  await update({ offers: [{ ...row, ratePerHourMinor: 250 }] });
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('It is now €5.00, not €4.00');
  expect(await allSessions(driver)).toEqual([]);
  await screenshot(page, 'price-changed');
  await confirmParking(page, 'Confirm new price');
  expect(await allSessions(driver)).toMatchObject([{ state: 'active', amountMinor: 500 }]);
});

test('check 6: a payment refused from the sandbox panel fails, with no timer', async ({
  page,
  server,
  openAs,
}) => {
  const { offer } = await partnerWith(server);
  const before = await gatewayBooks(server, 'EUR');
  await openAs(await newDriver(server), '/sandbox');
  const refuse = page
    .getByRole('radiogroup', { name: 'Payments' })
    .getByRole('radio', { name: 'Refuse' });
  await refuse.click();
  await expect(refuse).toBeChecked();
  await checkScreen(page, 'sandbox');

  await page.goto(startAt(offer));
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText(/You are not parked.*The session failed/);
  await page.goto('/parking');
  await expect(button(page, /Rathaus/)).toContainText('Failed');
  await expect(page.getByRole('timer')).toHaveCount(0);
  expect(await gatewayBooks(server, 'EUR')).toEqual(before);
});

test('a Confirm whose answer is lost is found by asking', async ({ page, server, openAs }) => {
  const { offer } = await partnerWith(server);
  const driver = await newDriver(server);
  await page.route('**/api/sessions', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openAs(driver, startAt(offer));
  await confirmParking(page);
  expect(await allSessions(driver)).toHaveLength(1);
});

test('an open-ended stay whose payment fails is owed, and can be paid', async ({
  page,
  server,
  openAs,
}) => {
  const { offer } = await partnerWith(server);
  await openAs(await newDriver(server), startAt(offer));
  await page.getByRole('radio', { name: 'Open-ended' }).click();
  await expect(shown(page, '€48.00').first()).toBeVisible();
  await confirmParking(page);
  await expect(button(page, 'Extend')).toHaveCount(0);

  await server.setClock('2027-03-02T09:50:00+01:00');
  await setPayments(server, 'refuse');
  await page.reload();
  await expect(page.getByRole('timer')).toContainText('0:50:');
  await button(page, 'Stop').click();
  await expect(shown(page, '€2.00 is not paid yet.')).toBeVisible();
  await button(page, 'Back').click();
  await setPayments(server, 'authorise');
  await button(page, 'Pay now').click();
  await expect(shown(page, '€2.00 is unpaid')).toHaveCount(0);
});

test('a booking past the clock change keeps the time that was picked', async ({
  page,
  server,
  openAs,
}) => {
  await server.setClock('2027-03-20T12:00:00+01:00');
  const { space, offerId } = await liveSpace(server, STOCKHOLM);
  const driver = await newDriver(server);
  await openAs(driver, startAt({ id: offerId, locationId: space.locationId }));
  await page.getByRole('radio', { name: 'Later' }).click();
  await page.getByLabel('Arrive: day').selectOption('2027-03-29');
  await page.getByLabel('Arrive: hour').selectOption('9');
  await page.getByLabel('Arrive: minute').selectOption('0');
  await checkScreen(page, 'start-later');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Cancel booking')).toBeVisible();
  await expect(shown(page, /29 Mar, 09:00/)).toBeVisible();
  expect(await allSessions(driver)).toMatchObject([{ start: '2027-03-29T07:00:00.000Z' }]);
  await screenshot(page, 'booked');
});

test('a sign-in with no answer in 15 seconds says so', async ({ page }) => {
  await page.route('**/api/auth/sign-in', () => {});
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 25_000 });
  await expect(button(page, 'Retry')).toBeEnabled();
});

test('the session fits a small phone, in German with large text', async ({
  page,
  server,
  openAs,
}) => {
  const { offer } = await partnerWith(server, { isGreen: true });
  const driver = await newDriver(server);
  await park(driver, { offerId: offer.id, durationMinutes: 120 });
  await page.setViewportSize(SMALL_PHONE);
  await page.route('**/api/account', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...driver.user, language: 'de' } }),
  );
  await openAs(driver, '/parking');
  await expect(button(page, 'Beenden')).toBeVisible();
  await enlargeText(page);
  await checkScreen(page, 'parking-de');
  await page.goto(startAt(offer));
  await button(page, 'Bestätigen').click();
  await expect(page.getByRole('alert')).toContainText('schon geparkt');
  await enlargeText(page);
  await expect(button(page, 'Bestätigen')).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'start-session-de');
});

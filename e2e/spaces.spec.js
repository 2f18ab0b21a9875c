import { gridOf } from '@kerbwise/rules/availability';
import { newDriver, park } from '../server/tests/support/sessions.js';
import { drawnPicture, liveSpace, photoForm } from '../server/tests/support/spaces.js';
import { confirmIn, openConsole } from './support/console.js';
import { expect, test } from './support/fixtures.js';
import { mapAt, openPlace, pin } from './support/map.js';
import { SMALL_PHONE, button, checkScreen, cutApi, enlargeText, shown } from './support/screens.js';
import {
  beginSpace,
  choosePhoto,
  dragHours,
  expectLoaded,
  field,
  heading,
  scrollTo,
} from './support/spaces.js';

const MARKUP = '=1+1 <b>x</b>';
const picture = await drawnPicture(1200, 900).jpeg().toBuffer();

/** A time in Berlin on Monday 11 January 2027. */
const at = (time) => new Date(`2027-01-11T${time}+01:00`).toISOString();
test.beforeEach(({ server }) => server.setClock(at('08:00')));

test('check 8: a host lists a space, the operator approves it, and it is on the map', async ({
  page,
  server,
  driver: host,
  openAs,
}) => {
  await host.open('/host');
  await expect(heading(page, 'Earn from your parking space')).toBeVisible();
  await checkScreen(page, 'host-empty');
  await beginSpace(page, MARKUP);
  await checkScreen(page, 'space-form');
  await field(page, 'Hourly rate').fill('1,50');
  await expect(shown(page, 'Driver pays €1.50, you get €1.20')).toBeVisible();
  await page.getByRole('radio', { name: 'Working hours' }).click();
  await dragHours(page, 'Saturday', 10, 15);
  await expect(button(page, 'Saturday: 10:00–16:00')).toBeVisible();
  await button(page, 'Block dates').click();
  await page.getByLabel('First day').selectOption('2027-01-20');
  await page.getByLabel('Last day').selectOption('2027-01-21');
  await button(page, 'Block').click();
  await checkScreen(page, 'space-hours');

  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(shown(page, 'not a complete JPEG')).toBeVisible();
  await choosePhoto(page, picture);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await field(page, 'Rules').fill('<b>No vans</b>');

  await button(page, 'Back').click();
  await page.reload();
  await button(page, 'Add space').click();
  await expect(shown(page, 'Your unsaved changes are still here')).toBeVisible();
  await scrollTo(button(page, 'Remove photo 1'));
  await expectLoaded(button(page, /^Photo 1/).locator('img'));
  await checkScreen(page, 'space-photos');
  await button(page, 'Submit').click();
  await expect(shown(page, 'In review')).toBeVisible();
  const [space] = await host.ok.get('/spaces');
  expect(space).toMatchObject({
    status: 'review',
    address: 'Potsdam, Germany',
    capacity: 1,
    ratePerHourMinor: 150,
    blockedDates: ['2027-01-20', '2027-01-21'],
    availability: gridOf((day, hour) =>
      day < 5 ? hour >= 8 && hour < 18 : day === 5 && hour >= 10 && hour < 16,
    ),
  });

  const desk = await openConsole(page, await server.newOperator(), '/spaces');
  const card = desk.getByRole('region', { name: MARKUP });
  await expect(card).toContainText('<b>No vans</b>');
  await expectLoaded(card.getByRole('img'));
  await checkScreen(desk, 'console-review');
  await confirmIn(card, 'Approve');
  await expect(desk.getByText('No space is waiting for review.')).toBeVisible();
  await desk.close();

  await openAs(await server.newUser(), mapAt({ ...space, name: 'Potsdam' }));
  await expect(pin(page, MARKUP)).toContainText('€3.00');
  await openPlace(page, MARKUP);
  await expect(shown(page, '<b>No vans</b>')).toBeVisible();
  await expect(shown(page, 'Now, until 18:00')).toBeVisible();
  await scrollTo(heading(page, 'When it is free'));
  await expectLoaded(button(page, 'Photo 1 of 1').locator('img'));
  await checkScreen(page, 'space-info');
});

test('check 9: a second driver is told "full", books the next free time, and cancels', async ({
  page,
  server,
  openAs,
}) => {
  const { offerId, space, host } = await liveSpace(server, {
    title: 'Narrow yard',
    lat: 52.49,
    accessNotes: 'Gate 4711',
  });
  await park(await newDriver(server, { plate: 'B-ONE1' }), { offerId, durationMinutes: 60 });
  await openAs(await newDriver(server, { plate: 'B-TWO2' }), mapAt({ ...space, name: 'Berlin' }));
  await openPlace(page, 'Narrow yard');
  await expect(shown(page, 'From 09:00')).toBeVisible();
  await button(page, 'Book another time').click();
  await expect(shown(page, 'This space is full for that time.')).toBeVisible();
  await expect(button(page, /^Confirm/)).toBeDisabled();
  await expect(shown(page, 'Gate 4711')).toHaveCount(0);
  await checkScreen(page, 'space-full');

  await button(page, 'Book from 09:00').click();
  await button(page, /^Confirm/).click();
  await expect(shown(page, 'Gate 4711')).toBeVisible();
  await checkScreen(page, 'space-booked');
  const bookings = () => host.ok.get(`/spaces/${space.id}/bookings?plate=B-TWO2`);
  expect(await bookings()).toMatchObject([
    { state: 'pending', start: at('09:00'), plannedEnd: at('11:00') },
  ]);

  await button(page, 'Cancel booking').click();
  await button(page.getByRole('dialog'), 'Cancel booking').click();
  await expect.poll(bookings).toMatchObject([{ state: 'cancelled' }]);
  await expect(shown(page, 'Gate 4711')).toHaveCount(0);
});

test('check 10: an event that ends before it starts is not saved', async ({
  page,
  driver: host,
}) => {
  await host.open('/host');
  await beginSpace(page, 'Field by the stadium');
  await page.getByRole('radio', { name: 'Event' }).click();
  await page.getByRole('radio', { name: 'One price' }).click();
  await field(page, 'Price per car').fill('8');
  await page.getByLabel('Event end: hour').selectOption('17');
  await scrollTo(field(page, 'Address'));
  await button(page, 'Save').click();
  await expect(shown(page, 'The event must end after it starts')).toBeInViewport();
  await checkScreen(page, 'space-event');
  expect(await host.ok.get('/spaces')).toEqual([]);

  await page.getByLabel('Event end: hour').selectOption('22');
  await button(page, 'Save').click();
  await expect(shown(page, '€8.00 per car')).toBeVisible();
  expect(await host.ok.get('/spaces')).toMatchObject([
    {
      status: 'draft',
      eventEnd: '2027-01-12T21:00:00.000Z',
      minChargeMinor: 800,
      dailyCapMinor: 800,
    },
  ]);
});

test('a host sees a new booking, finds its plate, and must cancel it to delete', async ({
  page,
  server,
  driver: host,
}) => {
  const { offerId } = await liveSpace(server, { host, lat: 52.45 });
  const book = async (plate, start) =>
    park(await newDriver(server, { plate }), { offerId, start, durationMinutes: 30 });
  await book('B-OLD1', at('08:00'));
  await book('M-AB1234', at('14:00'));
  await server.setClock(at('09:00'));

  await host.open('/host');
  await expect(page.getByRole('tab', { name: 'Host, with news' })).toBeVisible();
  await checkScreen(page, 'host');
  await button(page, /^Edit/).click();
  await button(page, 'Delete space').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /cannot be deleted[^]*M-AB1234/)).toBeVisible();
  await button(page, 'OK').click();
  await button(page, 'Back').click();

  await button(page, /^Bookings/).click();
  await expect(shown(page, 'B-OLD1')).toBeVisible();
  await checkScreen(page, 'space-bookings');
  await field(page, 'Find a plate').fill('m ab 12');
  await expect(shown(page, 'B-OLD1')).toHaveCount(0);
  await button(page, 'Cancel booking: M-AB1234').click();
  await button(page, 'Cancel booking').click();
  await expect(shown(page, 'Cancelled', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Host', exact: true })).toBeVisible();

  await button(page, /^Pause/).click();
  await expect(shown(page, 'Paused', { exact: true })).toBeVisible();
  await button(page, /^Edit/).click();
  await button(page, 'Delete space').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Earn from your parking space')).toBeVisible();
});

test("a driver's report reaches the console as text", async ({ page, server, openAs }) => {
  const { offerId, operator } = await liveSpace(server, { lat: 52.47 });
  const driver = await newDriver(server, { plate: 'B-REP1' });
  const session = await park(driver, { offerId, durationMinutes: 60 });
  await openAs(driver, `/report/${session.id}`);
  await expect(button(page, 'The space was taken')).toBeVisible();
  await checkScreen(page, 'report');
  await field(page, 'What happened?').fill(MARKUP);
  await button(page, 'Send report').click();
  await expect(heading(page, 'We have your report')).toBeVisible();

  const desk = await openConsole(page, operator, '/reports');
  await expect(desk.getByRole('row', { name: 'B-REP1' })).toContainText(MARKUP);
  await checkScreen(desk, 'console-reports');
  await button(desk, 'Mark as resolved').click();
  await expect(desk.getByText('No problem is waiting.')).toBeVisible();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE', viewport: SMALL_PHONE });

  test('a rejected space reads well in large text on a small phone, and offline', async ({
    page,
    server,
    driver: host,
  }) => {
    const { operator } = await liveSpace(server, {
      host,
      lat: 52.4501,
      title: 'Tiefgaragenstellplatz am Hauptbahnhof',
      hasEvCharging: true,
      photos: [(await host.ok.post('/photos', photoForm(picture))).id],
      availability: gridOf((day, hour) => hour < 7 || hour > 17),
    });
    await liveSpace(server, { lat: 52.451, ratePerHourMinor: 250 });
    const desk = await openConsole(page, operator, '/spaces');
    await button(desk, 'Live').click();
    await confirmIn(desk.getByRole('region', { name: /^Tiefgarage/ }), 'Take down', {
      Reason: 'Das Foto zeigt eine Straße.',
    });
    await expect(desk.getByRole('region', { name: /^Tiefgarage/ })).toHaveCount(0);
    await desk.close();

    await host.open('/host');
    await expect(shown(page, 'Das Foto zeigt eine Straße.')).toBeVisible();
    await enlargeText(page);
    await checkScreen(page, 'host-de');
    await button(page, /^Bearbeiten/).click();
    await scrollTo(shown(page, /^Eine Stunde an/));
    await enlargeText(page);
    await checkScreen(page, 'space-price-de');
    await scrollTo(button(page, /^Mittwoch: /));
    await checkScreen(page, 'space-hours-de');
    await button(page, /^Mittwoch: /).click();
    await page.getByRole('checkbox', { name: '07:00–08:00' }).click();
    await enlargeText(page);
    await checkScreen(page, 'space-day-de');
    await button(page, 'Fertig').click();

    const reconnect = await cutApi(page);
    await button(page, 'Einreichen').click();
    await expect(heading(page, 'Nicht gespeichert')).toBeVisible();
    await button(page, 'OK').click();
    await reconnect();
    await button(page, 'Einreichen').click();
    await expect(shown(page, 'In Prüfung')).toBeVisible();
    expect((await host.ok.get('/spaces'))[0].availability[2][7]).toBe(true);
  });
});

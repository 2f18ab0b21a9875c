import { readFile } from 'node:fs/promises';
import { batchFields } from '../server/tests/support/climate.js';
import { BERLIN, addPartner } from '../server/tests/support/offers.js';
import { newDriver, park } from '../server/tests/support/sessions.js';
import { liveSpace } from '../server/tests/support/spaces.js';
import { confirmIn, openConsole } from './support/console.js';
import { expect, test } from './support/fixtures.js';
import { mapAt, parkAt } from './support/map.js';
import { SMALL_PHONE, button, checkScreen, enlargeText, shown } from './support/screens.js';
import { confirmParking } from './support/sessions.js';

const BATCH = {
  Reference: 'B-2031-1',
  Project: 'Test wetland',
  Registry: 'Test registry',
  'Serial range': 'TR-1001-1001',
  'Link to the retirement': 'https://registry.example/1001',
  Vintage: '2029',
  'Retired on': '2031-03-01',
  Kilograms: '1',
  Cost: '0,40',
};

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('1.6 kg is followed from the breakdown to a retired credit', async ({
  page,
  server,
  driver,
}) => {
  await server.setClock('2031-03-10T08:00:00Z');
  const location = { ...BERLIN, ref: 'hall', name: 'Town Hall' };
  await addPartner(server, {
    id: 'alpha',
    name: 'Alpha',
    offers: [{ location, ratePerHourMinor: 200 }],
  });
  await driver.ok.get(`/offers?lat=${BERLIN.lat}&lng=${BERLIN.lng}&radius=500&duration=120`);
  await driver.ok.post('/vehicles', { plate: 'AB-123', country: 'DE', isEv: false });

  const desk = await openConsole(page, await server.newOperator(), '/green');
  await button(desk, 'Locations').click();
  const row = desk.getByRole('row', { name: 'Town Hall' });
  await button(row, 'Mark Green').click();
  await expect(row.getByText('Green', { exact: true })).toBeVisible();
  await checkScreen(desk, 'console-green');

  await driver.open(mapAt(location));
  await parkAt(page, 'Town Hall');
  await expect(button(page, 'Confirm')).toBeEnabled();
  await expect(shown(page, /estimated 1\.6\skg CO₂ compensated/).last()).toBeVisible();
  await confirmParking(page);
  await server.setClock('2031-03-10T10:00:00Z');

  await driver.open('/history');
  await shown(page, /1\.6\skg CO₂/).click();
  await expect(shown(page, /^1\.6\skg CO₂ compensated/)).toBeVisible();
  await expect(shown(page, /1\.6\skg pending/)).toBeVisible();

  await desk.getByRole('link', { name: 'Climate' }).click();
  await confirmIn(desk, 'Record a batch', BATCH);
  await expect(desk.getByText('0.6 kg')).toBeVisible();
  await expect(desk.getByText('€0.24')).toBeVisible();
  await checkScreen(desk, 'console-climate');
  const download = desk.waitForEvent('download');
  await button(desk, "Download the auditor's CSV").click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '1.000,0.40,EUR,B-2031-1',
  );

  await page.reload();
  await expect(shown(page, 'Serial numbers TR-1001-1001')).toBeVisible();
  await expect(shown(page, /0\.6\skg pending/)).toBeVisible();
  await button(page, 'See it in the registry').scrollIntoViewIfNeeded();
  await checkScreen(page, 'receipt-credits');

  await driver.open('/profile');
  await expect(button(page, /1\.6\skg.*CO₂ compensated/)).toBeVisible();
  await checkScreen(page, 'profile-counter');
  await button(page, /1\.6\skg.*CO₂ compensated/).click();
  await expect(shown(page, 'Test wetland')).toBeVisible();
  await checkScreen(page, 'climate');
  await button(page, 'Share the 2031 statement').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/1\.6\skg CO₂ compensated[^]*Pending: 0\.6[^]*registry\.example/);
});

test.describe('on a small phone, in German', () => {
  test.use({ locale: 'de-DE', viewport: SMALL_PHONE });

  test('the climate screen takes large text', async ({ page, server, openAs }) => {
    await server.setClock('2031-04-10T08:00:00Z');
    const { offerId, operator } = await liveSpace(server, { isGreen: true });
    const driver = await newDriver(server);
    await operator.ok.post('/operator/climate-batches', batchFields());
    await park(driver, { offerId, durationMinutes: 110 });
    await server.setClock('2031-04-10T10:00:00Z');
    await openAs(driver, '/climate');
    await expect(shown(page, /^1,467\skg$/).first()).toBeVisible();
    await expect(shown(page, 'Test wetland')).toBeVisible();
    await enlargeText(page);
    await checkScreen(page, 'climate-small');
  });
});

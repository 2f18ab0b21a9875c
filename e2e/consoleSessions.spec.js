import { addPartner } from '../server/tests/support/offers.js';
import { gatewayBooks, newDriver, park } from '../server/tests/support/sessions.js';
import { expect, test } from './support/fixtures.js';
import { button, checkScreen } from './support/screens.js';

test.use({ viewport: { width: 1200, height: 900 } });

test('an operator sees a late Stop, finds its session and refunds part of it', async ({
  page,
  server,
}) => {
  await server.setClock('2031-01-06T08:00:00Z');
  const { offer } = await addPartner(server, { offers: [{ location: { name: '<b>Garage</b>' } }] });
  const driver = await newDriver(server, { plate: 'B-XY123', country: 'DE' });
  const { id } = await park(driver, { offerId: offer.id, durationMinutes: 240 });
  await server.setClock('2031-01-06T13:00:00Z');
  await driver.ok.post(`/sessions/${id}/stop`, { endedAt: '2031-01-06T10:05:00Z' });

  await page.goto('/console/late-stops');
  await button(page, /Sign in/).click();
  await expect(
    page.getByRole('row', { name: /B-XY123 <b>Garage<\/b> .* €3.50 €4.50/ }),
  ).toBeVisible();
  await checkScreen(page, 'console-late-stops');

  await page.getByRole('link', { name: 'Sessions' }).click();
  const search = page.getByRole('searchbox');
  await search.fill('nobody');
  await search.press('Enter');
  await expect(page.getByText('No session matches')).toBeVisible();
  await search.fill('b xy 123');
  await search.press('Enter');
  await expect(page.getByRole('link', { name: 'B-XY123' })).toBeVisible();
  await checkScreen(page, 'console-sessions');
  await page.getByRole('link', { name: 'B-XY123' }).click();

  await button(page, 'Refund').click();
  await page.getByLabel('Amount in EUR').fill('4,51');
  await page.getByLabel('Reason').fill('The gate was stuck');
  await button(page, 'Send refund').click();
  await expect(page.getByText('Between €0.01 and €4.50')).toBeVisible();
  await checkScreen(page, 'console-refund');
  await page.getByLabel('Amount in EUR').fill('1,50');
  await button(page, 'Send refund').click();
  await expect(page.getByRole('row', { name: /The gate was stuck €1.50/ })).toBeVisible();
  await checkScreen(page, 'console-session');
  expect(await gatewayBooks(server, 'EUR')).toEqual({ held: 0, captured: 800, refunded: 500 });
});

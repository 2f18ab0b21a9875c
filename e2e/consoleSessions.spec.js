import { addPartner } from '../server/tests/support/offers.js';
import { gatewayBooks, newDriver, park } from '../server/tests/support/sessions.js';
import { openConsole } from './support/console.js';
import { expect, test } from './support/fixtures.js';
import { button, checkScreen } from './support/screens.js';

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

  const desk = await openConsole(page, await server.newOperator(), '/late-stops');
  await expect(
    desk.getByRole('row', { name: /B-XY123 <b>Garage<\/b> .* €3.50 €4.50/ }),
  ).toBeVisible();
  await checkScreen(desk, 'console-late-stops');

  await desk.getByRole('link', { name: 'Sessions' }).click();
  const search = desk.getByRole('searchbox');
  await search.fill('nobody');
  await search.press('Enter');
  await expect(desk.getByText('No session matches')).toBeVisible();
  await search.fill('b xy 123');
  await search.press('Enter');
  await expect(desk.getByRole('link', { name: 'B-XY123' })).toBeVisible();
  await checkScreen(desk, 'console-sessions');
  await desk.getByRole('link', { name: 'B-XY123' }).click();

  await button(desk, 'Refund').click();
  await desk.getByLabel('Amount in EUR').fill('4,51');
  await desk.getByLabel('Reason').fill('The gate was stuck');
  await button(desk, 'Send refund').click();
  await expect(desk.getByText('Between €0.01 and €4.50')).toBeVisible();
  await checkScreen(desk, 'console-refund');
  await desk.getByLabel('Amount in EUR').fill('1,50');
  await button(desk, 'Send refund').click();
  await expect(desk.getByRole('row', { name: /The gate was stuck €1.50/ })).toBeVisible();
  await checkScreen(desk, 'console-session');
  expect(await gatewayBooks(server, 'EUR')).toEqual({ held: 0, captured: 800, refunded: 500 });
});

import { newDriver, park } from '../server/tests/support/sessions.js';
import { liveSpace } from '../server/tests/support/spaces.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen, shown } from './support/screens.js';

test.use({ serverEnv: { CLIMATE_WORDING: 'contribution', CO2_KG_PER_HOUR: '0.5' } });

test('the second wording never says compensated', async ({ page, server, openAs }) => {
  await server.setClock('2031-03-10T08:00:00Z');
  const { offerId, host } = await liveSpace(server, { isGreen: true });
  await openAs(host, '/climate');
  await expect(shown(page, 'No Green sessions yet')).toBeVisible();
  await checkScreen(page, 'climate-empty');

  const driver = await newDriver(server);
  await park(driver, { offerId, durationMinutes: 120 });
  await server.setClock('2031-03-10T10:00:00Z');
  await openAs(driver, '/history');
  await shown(page, /credits for 1\skg CO₂/).click();
  await expect(shown(page, /we fund carbon credits for about 1\skg CO₂/)).toBeVisible();
  await expect(page.getByText(/compensat/i)).toHaveCount(0);

  await page.goto('/climate');
  await expect(shown(page, 'Climate contribution, in CO₂')).toBeVisible();
  await expect(shown(page, /a flat 0\.5\skg per parked hour/)).toBeVisible();
  await expect(page.getByText(/compensat/i)).toHaveCount(0);
});

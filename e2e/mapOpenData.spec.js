import { emptyDatabase } from '../server/tests/support/database.js';
import { openDataPath, withoutOpenData } from '../server/tests/support/openData.js';
import { runScript, spawnServer } from '../server/tests/support/process.js';
import { test as base, expect } from './support/fixtures.js';
import { mapAt, offerCards, openPlace, pins, searchFor, setDuration } from './support/map.js';
import { button, checkScreen, shown } from './support/screens.js';

const FILES = { bnls: 'official/fr/bnls.csv', osm: 'osm/full/mc-monaco.osm.pbf' };
const PLACE_VENDOME = { lat: 48.8675, lng: 2.3294, name: 'Place Vendôme' };

// The embedded database takes an import only before the server starts.
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright insists on the pattern
    async ({}, use, testInfo) => {
      const database = await emptyDatabase();
      const env = { ...database.env, DATA_DIR: testInfo.outputPath('data') };
      for (const [format, file] of Object.entries(FILES)) {
        const run = await runScript(
          ['server/commands/import.js', '--format', format, openDataPath(file)],
          env,
        );
        expect(run.code, run.output).toBe(0);
      }
      const server = await spawnServer({ ...env, SANDBOX_DATA: 'europe' });
      await use(server);
      await server.stop();
      await database.drop();
    },
    { timeout: 180_000 },
  ],
});

test.skip(Boolean(withoutOpenData), String(withoutOpenData));

test('imported car parks show their published prices, are counted, and can be parked at', async ({
  page,
  driver,
}) => {
  await driver.ok.post('/vehicles', { plate: 'AB-123', country: 'FR', isEv: false });

  await test.step('Monaco has streets, a credit and quiet pins', async () => {
    await driver.open('/');
    await searchFor(page, 'Monte-Carlo');
    await expect(page.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
    await expect(pins(page).filter({ hasText: /^P$/ }).first()).toHaveAccessibleName(
      /Price unknown/,
    );
    await checkScreen(page, 'map-monaco');
  });

  await test.step('coverage counts real car parks apart from demo data', async () => {
    const { countries } = await driver.ok.get('/coverage');
    const france = countries.find(({ countryCode }) => countryCode === 'FR');
    await page.goto('/coverage');
    await expect(button(page, /^France/)).toContainText(`${france.priced} with a price`);
    await expect(shown(page, 'Demo locations, counted apart')).toBeVisible();
    await checkScreen(page, 'coverage');
    await button(page, /^France/).click();
    await button(page, /^Paris\b/)
      .first()
      .click();
    await expect(pins(page).first()).toBeVisible();
  });

  await test.step('Place Vendôme costs the published 10.40 for two hours', async () => {
    await page.goto(mapAt(PLACE_VENDOME));
    await openPlace(page, /^vend[oô]me,/i);
    const published = offerCards(page).filter({ hasText: 'Pay on site' });
    await expect(published).toHaveText(/(?<!up to )€10\.40Published price/);
    await expect(shown(page, /^Source: Base nationale/)).toBeVisible();
    await checkScreen(page, 'parking-published');
    await setDuration(page, 90);
    await expect(published).toContainText('up to €10.40');
  });

  await test.step('a demo partner sells it, through to the receipt', async () => {
    await button(page, 'Park here').click();
    await button(page, /^Confirm/).click();
    await button(page, /^Stop/).click();
    await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
    await expect(shown(page, /vend[oô]me/i).first()).toBeVisible();
    await expect(shown(page, 'AB-123').first()).toBeVisible();
  });
});

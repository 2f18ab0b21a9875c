import { HOUR_MS } from '@kerbwise/rules/time';
import { BERLIN, addPartner } from '../server/tests/support/offers.js';
import { liveSpace } from '../server/tests/support/spaces.js';
import { expect, test } from './support/fixtures.js';
import { mapAt, offerCards, openPlace, pin, pins, searchFor, setDuration } from './support/map.js';
import { button, checkScreen, cutApi, shown } from './support/screens.js';

// Each test has a town of its own, since they share a server.
const MADRID = { lat: 40.4168, lng: -3.7038 };
const LYON = { lat: 45.764, lng: 4.8357 };
const BUDAPEST = { lat: 47.4979, lng: 19.0402 };
const VIENNA = { lat: 48.2082, lng: 16.3738 };
const HAMBURG = { lat: 53.5511, lng: 9.9937 };
const PORTO = { lat: 41.1496, lng: -8.611 };

/** A car park so many hundred metres north of a point. */
const north = ({ lat, lng }, hundreds, name, more) => ({
  ref: name,
  name,
  lat: lat + hundreds * 0.0009,
  lng,
  ...more,
});
const toggle = (page, name) => page.getByRole('checkbox', { name }).click();
const listRows = (page) => page.getByTestId('place-list').getByRole('button');

test('offers at one place are listed cheapest first for the chosen duration', async ({
  page,
  server,
  driver,
}) => {
  const location = north(BERLIN, 0, 'Rathaus');
  await addPartner(server, {
    id: 'alpha',
    name: 'Alpha',
    offers: [{ location, ratePerHourMinor: 300, dailyCapMinor: 900, isGreen: true }],
  });
  await addPartner(server, {
    id: 'beta',
    name: 'Beta',
    offers: [
      { location, ratePerHourMinor: 200 },
      {
        location: north(BERLIN, 3, 'Yard'),
        zoneCode: '9',
        ratePerHourMinor: 100,
        fee: { fixedMinor: 20 },
      },
    ],
  });
  await driver.open(mapAt({ ...BERLIN, name: 'Alexanderplatz' }));
  await expect(pin(page, 'Rathaus')).toHaveAccessibleName('Rathaus, €4.00');
  await setDuration(page, 90);
  await expect(pin(page, 'Rathaus')).toHaveText('€3.00');
  await checkScreen(page, 'map');

  await pin(page, 'Rathaus').press('Enter');
  await expect(offerCards(page)).toHaveText([
    /Beta€3\.00.*Saves €1\.50 against Alpha/,
    /Alpha€4\.50.*1\.2\skg/,
  ]);
  await expect(shown(page, 'We add no fee')).toBeVisible();
  await expect(shown(page, /From 4\sh 45\smin, Alpha is cheaper than Beta/)).toBeVisible();
  await expect(button(page, /Green.*€1\.50/)).toBeVisible();
  await checkScreen(page, 'parking-detail');

  await button(page, /^8\sh: Alpha, €9\.00/).click();
  await expect(offerCards(page)).toHaveText([/Alpha€9\.00/, /Beta€16\.00/]);
  await button(page, /Save €0\.80 at Yard/).click();
  await expect(offerCards(page)).toHaveText([/Parking €8\.00 \+ Provider’s fee €0\.20/]);
});

test('filters and the list’s order apply without asking the server', async ({
  page,
  server,
  driver,
}) => {
  await addPartner(server, {
    id: 'madrid',
    offers: [
      { location: north(MADRID, 0, 'Sol'), ratePerHourMinor: 400 },
      { location: north(MADRID, 2, 'Leafy'), zoneCode: '2', ratePerHourMinor: 300, isGreen: true },
      {
        location: north(MADRID, -4, 'Plug', { hasEvCharging: true }),
        zoneCode: '3',
        ratePerHourMinor: 100,
        maxStayMinutes: 180,
      },
    ],
  });
  await driver.open(mapAt(MADRID));
  await expect(pin(page, 'Plug')).toHaveAttribute('data-tone', 'cheapest');
  await expect(pin(page, 'Leafy')).toHaveAttribute('data-tone', 'green');
  await page.route('**/api/offers?*', () => {});

  await button(page, 'List').click();
  await expect(listRows(page)).toHaveText([/^Plug/, /^Leafy/, /^Sol/]);
  await checkScreen(page, 'map-list');
  await page.getByRole('radio', { name: 'Distance' }).click();
  await expect(listRows(page)).toHaveText([/^Sol/, /^Leafy/, /^Plug/]);
  await button(page, 'Map').click();

  await toggle(page, 'Green only');
  await expect(pins(page)).toHaveText(['€6.00']);
  await toggle(page, 'EV charging');
  await button(page, 'Clear filters').click();
  await button(page, 'Max price').click();
  await page.getByLabel('Most for the whole stay').fill('six');
  await button(page, 'Show prices').click();
  await expect(shown(page, 'Enter an amount')).toBeVisible();
  await page.getByLabel('Most for the whole stay').fill('6,00');
  await button(page, 'Show prices').click();
  await expect(pins(page)).toHaveCount(2);
  await expect(pin(page, 'Sol')).toHaveCount(0);

  await button(page, 'Max €6.00').click();
  await button(page, 'Any price').click();
  await setDuration(page, 240);
  await expect(pin(page, 'Leafy')).toHaveAttribute('data-tone', 'cheapest');
  await openPlace(page, 'Plug, Stay too long');
  await expect(offerCards(page)).toHaveText([/The longest stay is 3\sh/]);
  await expect(button(page, 'Park here')).toBeDisabled();
});

test('without location the map opens on Europe, and later on the last search', async ({
  page,
  server,
  driver,
}) => {
  await addPartner(server, {
    id: 'lyon',
    offers: [{ location: north(LYON, -8, 'Bellecour'), zoneCode: '69-002' }],
  });
  await driver.open('/');
  await expect(button(page, 'Enable location')).toBeVisible();
  await expect(pin(page, /car parks?\. Zoom in/).first()).toBeVisible();
  await checkScreen(page, 'map-europe');

  await searchFor(page, 'Lyon');
  await expect(pin(page, 'Bellecour')).toBeVisible();
  await page.goto('/');
  await expect(pin(page, 'Bellecour')).toBeVisible();
  await expect(button(page, 'Enable location')).toBeVisible();

  await button(page, /^Search/).click();
  await expect(button(page, /^Lyon/)).toBeVisible();
  await checkScreen(page, 'search');
  await page.getByRole('textbox').fill('qqqzzzxxx');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await page.getByRole('textbox').fill('69-002');
  await button(page, /69-002 · Bellecour/).click();
  await expect(offerCards(page)).toHaveText([/€4\.00/]);
});

test('a position that never arrives falls back within seconds', async ({
  page,
  context,
  driver,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await driver.open('/');
  await expect(shown(page, 'Zoom in to see prices')).toBeVisible();
  await expect(shown(page, 'Your position was not found')).toBeVisible();
});

test('the map opens at the phone, and a longer price shows whole', async ({
  page,
  context,
  server,
  driver,
}) => {
  const offer = {
    location: north(BUDAPEST, 1, 'Astoria'),
    currency: 'HUF',
    ratePerHourMinor: 45_000,
  };
  await addPartner(server, { id: 'budapest', offers: [offer] });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: BUDAPEST.lat, longitude: BUDAPEST.lng });
  await driver.open('/');
  await setDuration(page, 60);
  await expect(pins(page)).toHaveText(['HUF 450']);
  await setDuration(page, 180);
  await expect(pins(page)).toHaveText(['HUF 1,350']);
  const clipped = await pins(page)
    .locator('.kw-pin-body')
    .evaluate((body) => body.scrollWidth > body.clientWidth);
  expect(clipped).toBe(false);
  await openPlace(page, 'Astoria');
  await expect(shown(page, /100\sm from you/)).toBeVisible();
});

test('saved prices show grey and dated offline, also after a restart', async ({
  page,
  server,
  driver,
}) => {
  await addPartner(server, { id: 'vienna', offers: [{ location: north(VIENNA, 0, 'Oper') }] });
  await driver.open(mapAt(VIENNA));
  await expect(pin(page, 'Oper')).toHaveAttribute('data-tone', 'cheapest');
  await page.waitForFunction(() => localStorage['account:query-cache']?.includes('Oper'));
  const reconnect = await cutApi(page);
  await page.reload();
  await expect(pin(page, /Oper, €4\.00.*offline/)).toHaveAttribute('data-tone', 'offline');
  await expect(shown(page, /Offline\. Prices saved/)).toBeVisible();
  await checkScreen(page, 'map-offline');
  await setDuration(page, 60);
  await openPlace(page, 'Oper');
  await expect(offerCards(page)).toHaveText([/€2\.00/]);

  await button(page, 'Back').click();
  await reconnect();
  await expect(pin(page, 'Oper')).toHaveAttribute('data-tone', 'cheapest');
});

test('a host’s space that is closed now is bookable for later, and its title stays text', async ({
  page,
  server,
  driver,
}) => {
  const title = '<b>x</b><img src=x onerror=alert(1)>';
  const eventStart = (Math.floor(Date.now() / HOUR_MS) + 48) * HOUR_MS;
  await liveSpace(server, {
    ...HAMBURG,
    title,
    type: 'event',
    eventStart: new Date(eventStart).toISOString(),
    eventEnd: new Date(eventStart + 6 * HOUR_MS).toISOString(),
  });
  await driver.open(mapAt({ ...HAMBURG, name: title }));
  await expect(pin(page, title)).toHaveText('Closed');
  await openPlace(page, title);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.locator('b, img[src="x"]')).toHaveCount(0);
  await expect(button(page, 'Book another time')).toBeEnabled();

  const [day, hour] = new Date(eventStart)
    .toLocaleString('sv-SE', { timeZone: 'Europe/Berlin' })
    .split(/[ :]/);
  await button(page, /^Arrival/).click();
  await page.getByLabel('Arrival: day').selectOption(day);
  await page.getByLabel('Arrival: hour').selectOption({ label: hour });
  await button(page, 'Show prices').click();
  await expect(offerCards(page)).toHaveText([/Private host€3\.00/]);
  await button(page, 'Park here').click();
  await expect(page).toHaveURL(/\/park\/.*start=/);
});

// Last, because a partner that never answers is missed everywhere.
test('a provider that does not answer is named, and the others still show', async ({
  page,
  server,
  driver,
}) => {
  await addPartner(server, { id: 'porto', offers: [{ location: north(PORTO, 0, 'Aliados') }] });
  await server.api.ok.put('/sandbox/partners/slow', {
    name: 'Slowpoke',
    mode: 'timeout',
    offers: [],
  });
  await driver.open(mapAt(PORTO));
  await expect(shown(page, 'Some providers unavailable: Slowpoke')).toBeVisible();
  await checkScreen(page, 'map-partial');
  await openPlace(page, 'Aliados, €4.00');
  await expect(shown(page, 'Some providers unavailable: Slowpoke')).toBeVisible();
});

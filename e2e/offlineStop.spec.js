import { STOCKHOLM, addPartner } from '../server/tests/support/offers.js';
import { newDriver, park } from '../server/tests/support/sessions.js';
import { expect, test as base } from './support/fixtures.js';
import { button, checkScreen, cutApi, shown } from './support/screens.js';
import { untilCached } from './support/sessions.js';

const at = (time) => `2027-03-02T${time}:00+01:00`;
const minuteOf = (time) => Math.floor(Date.parse(time) / 60_000);

// Parked from 08:00 to 12:00 at 20 SEK an hour, and looking at the timer at 10:05.
const test = base.extend({
  async parked({ page, server, openAs }, use) {
    await server.setClock(at('08:00'));
    const { offer } = await addPartner(server, {
      offers: [
        {
          currency: 'SEK',
          ratePerHourMinor: 2000,
          location: { name: 'Sergels torg', ...STOCKHOLM },
        },
      ],
    });
    const driver = await newDriver(server);
    const { id } = await park(driver, { offerId: offer.id, plannedEnd: at('12:00') });
    await server.setClock(at('10:05'));
    await openAs(driver, '/parking');
    await expect(page.getByRole('timer')).toContainText('2:05:');
    await untilCached(page, id);
    await use({ id, session: () => driver.ok.get(`/sessions/${id}`) });
  },
});

async function tapStop(page) {
  await button(page, 'Stop').click();
  await expect(shown(page, 'Stopped at 10:05')).toBeVisible();
}

async function expectEndedAtTap(session) {
  await expect.poll(session).toMatchObject({ state: 'ended', amountMinor: 4500 });
  expect(minuteOf((await session()).actualEnd)).toBe(minuteOf(at('10:05')));
}

test('check 7: a Stop in airplane mode ends the session at the tap', async ({
  page,
  context,
  server,
  parked,
}) => {
  await context.setOffline(true);
  await tapStop(page);
  await checkScreen(page, 'stopped-offline');
  await server.setClock(at('11:00'));
  expect((await parked.session()).state).toBe('active');
  await context.setOffline(false);
  await expectEndedAtTap(parked.session);
  await expect(button(page, /Sergels torg/)).toContainText(/SEK\s45/);
});

test('a Stop outlives reloads and 25 hours offline, and corrects the automatic end', async ({
  page,
  server,
  parked,
}) => {
  const restore = await cutApi(page);
  await page.reload();
  await expect(page.getByRole('timer')).toContainText('2:05:');
  await expect(button(page, 'Extend')).toBeDisabled();
  await tapStop(page);

  await server.setClock(at('13:00'));
  expect(await parked.session()).toMatchObject({ state: 'ended', amountMinor: 8000 });
  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await page.reload();
  await expect(shown(page, /Stopped at .*10:05/)).toBeVisible();

  await restore();
  await expectEndedAtTap(parked.session);
  await expect.poll(parked.session).toMatchObject({ refundedMinor: 3500 });
  await button(page, /Sergels torg/).click();
  await expect(shown(page, /SEK\s35 is refunded/)).toBeVisible();
});

test('a Stop on a stalled link is sent after a restart', async ({ page, server, parked }) => {
  let attempts = 0;
  await page.route('**/stop', (route) => ++attempts > 1 && route.continue());
  await tapStop(page);
  await expect.poll(() => attempts).toBe(1);
  await server.setClock(at('13:00'));
  await page.reload();
  await expectEndedAtTap(parked.session);
  await expect(button(page, /Sergels torg/)).toBeVisible();
  expect(attempts).toBe(2);
});

test('a phone that wrongly says it is offline still stops, and drops the label', async ({
  page,
  parked,
}) => {
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    (navigator.connection ?? window).dispatchEvent(
      new Event(navigator.connection ? 'change' : 'offline'),
    );
  });
  await button(page, 'Stop').click();
  await expect(button(page, 'Share')).toBeVisible();
  await expectEndedAtTap(parked.session);
  await expect(shown(page, /^Offline/)).toHaveCount(0);
});

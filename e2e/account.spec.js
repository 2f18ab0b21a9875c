import { addPartner } from '../server/tests/support/offers.js';
import { newDriver, park } from '../server/tests/support/sessions.js';
import { expect, test } from './support/fixtures.js';
import { SMALL_PHONE, button, checkScreen, cutApi, enlargeText, shown } from './support/screens.js';

test.use({ serverEnv: { SANDBOX_SIGN_IN: 'password' } });

async function openSignInPage(page) {
  const opened = page.waitForEvent('popup');
  await button(page, 'Sign in').click();
  return opened;
}

async function submit(page, fields) {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await page.locator('form button').click();
}

/** Follows the link in the newest mail, in a tab of its own as from a mail program. */
async function choosePassword(signInPage, server, password) {
  await expect(signInPage.getByText('We sent you a mail')).toBeVisible();
  const [mail] = await server.api.ok.get('/sandbox/inbox');
  const tab = await signInPage.context().newPage();
  await tab.goto(/http\S+/.exec(mail.text)[0]);
  await submit(tab, { 'New password': password });
  await expect(tab.getByText('Your password is saved')).toBeVisible();
  await tab.close();
}

test('a driver creates an account, signs out, resets the password and signs in again', async ({
  page,
  server,
}) => {
  const email = 'new@driver.example';
  await page.goto('/');
  await (await openSignInPage(page)).close();

  const first = await openSignInPage(page);
  await first.getByRole('link', { name: 'Create an account' }).click();
  await first.waitForURL(/register/);
  await checkScreen(first, 'account-register');
  await submit(first, { Name: 'New driver', 'E-mail': email });
  await choosePassword(first, server, 'the first password');
  await submit(first, { 'E-mail': email, Password: 'the first password' });
  await button(page, 'Profile').click();
  await expect(shown(page, email)).toBeVisible();
  await checkScreen(page, 'account-profile');
  await button(page, 'Sign out').click();

  const second = await openSignInPage(page);
  await second.getByRole('link', { name: 'Forgot your password?' }).click();
  await second.waitForURL(/forgot/);
  await submit(second, { 'E-mail': email });
  await choosePassword(second, server, 'the second password');
  await submit(second, { 'E-mail': email, Password: 'the first password' });
  await expect(second.getByText('the password is wrong')).toBeVisible();
  await checkScreen(second, 'account-wrong-password');
  await submit(second, { 'E-mail': email, Password: 'the second password' });
  await button(page, 'Profile').click();
  await expect(shown(page, 'New driver')).toBeVisible();
});

test('name, notifications and language are saved, and a failed save is shown', async ({
  page,
  driver,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await driver.open('/profile');
  await button(page, 'Change name').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill(' ');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter your name')).toBeVisible();
  await name.fill('Renamed driver');
  const restoreApi = await cutApi(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/connection/i);
  await checkScreen(page, 'account-rename');
  await restoreApi();
  await button(page, 'Save').click();
  await expect(shown(page, 'Renamed driver')).toBeVisible();

  await page.getByRole('switch', { name: 'Parking reminders' }).click();
  await page.getByLabel('Language').selectOption({ label: 'Deutsch' });
  await button(page, 'Konto löschen').scrollIntoViewIfNeeded();
  expect(await driver.ok.get('/account')).toMatchObject({
    displayName: 'Renamed driver',
    language: 'de',
    notifyPrefs: { reminders: false, hostNews: true },
  });
  await enlargeText(page);
  await checkScreen(page, 'account-profile-de');
});

test('running parking blocks deletion, which afterwards leaves nothing on the phone', async ({
  page,
  server,
  openAs,
}) => {
  const location = { ref: 'place', lat: 52.3, lng: 13.4 };
  const { offer } = await addPartner(server, { id: 'alpha', offers: [{ location }] });
  const driver = await newDriver(server);
  const session = await park(driver, { offerId: offer.id, durationMinutes: 60 });
  await openAs(driver, '/profile');
  await button(page, 'Delete account').click();
  await expect(shown(page, 'parking that is running or booked')).toBeVisible();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await checkScreen(page, 'account-deletion-blocked');
  await button(page, 'Cancel').click();

  await driver.ok.post(`/sessions/${session.id}/stop`, {});
  await button(page, 'Delete account').click();
  await expect(shown(page, 'cannot be undone')).toBeVisible();
  await checkScreen(page, 'account-deletion');
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await driver.get('/account')).status).toBe(401);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const secret of [driver.token, driver.user.email, session.plate]) {
    expect(stored).not.toContain(secret);
  }
});

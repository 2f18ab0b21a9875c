import { expect, test } from './support/fixtures.js';
import { button, checkScreen, openTab } from './support/screens.js';

test('signing in opens the map, and lasts until signing out', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
  await openTab(page, 'Parking');
  await checkScreen(page, 'parking-empty');

  await page.reload();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a refused token leads back to sign-in, with a retry', async ({ page, driver }) => {
  await driver.open('/vehicles');
  await expect(button(page, 'Back')).toBeVisible();
  await driver.ok.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('You were signed out');
  await button(page, 'Retry').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

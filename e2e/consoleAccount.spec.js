import { signUp } from '../server/tests/support/accounts.js';
import { clientFor } from '../server/tests/support/client.js';
import { openConsole } from './support/console.js';
import { expect, test } from './support/fixtures.js';
import { button, checkScreen } from './support/screens.js';

test.use({ serverEnv: { SANDBOX_SIGN_IN: 'password' }, viewport: { width: 1280, height: 800 } });

const storedToken = (page) => page.evaluate(() => sessionStorage.getItem('console.token'));

test('the console signs in by password, returns to its page, and revokes on sign-out', async ({
  page,
  server,
}) => {
  const person = { displayName: 'Ada', email: 'ada@example.org', password: 'a long password' };
  await signUp(server.api, async () => (await server.api.ok.get('/sandbox/inbox'))[0], person);

  await page.goto('/console/signed-in?code=planted&state=planted');
  await expect(page.getByRole('alert')).toContainText('not started in this tab');

  await page.goto('/console/actions');
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail').fill(person.email);
  await page.getByLabel('Password').fill(person.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'For operators only' })).toBeVisible();
  await expect(page).toHaveURL('/console/actions');

  const ada = clientFor(server.url, await storedToken(page));
  expect((await ada.ok.get('/account')).email).toBe(person.email);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await ada.get('/account')).status).toBe(401);
});

test('the action log shows who did what, and what was refused', async ({ page, server }) => {
  const operator = await server.newOperator();
  await operator.ok.post('/operator/payout-runs', {});
  await operator.post(`/operator/payouts/${crypto.randomUUID()}/sent`, {});

  const desk = await openConsole(page, operator, '/actions');
  await expect(desk.getByRole('row', { name: /Operator .*payout-runs Done/ })).toBeVisible();
  await expect(desk.getByRole('row', { name: /sent Refused \(404\)/ })).toBeVisible();
  await checkScreen(desk, 'console-action-log');
});

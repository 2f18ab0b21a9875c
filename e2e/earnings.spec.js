import { readFile } from 'node:fs/promises';
import { reportOn } from '../server/tests/support/bankFiles.js';
import { IBANS, accountIn, earningHost, payoutDesk } from '../server/tests/support/earnings.js';
import { confirmIn, openConsole } from './support/console.js';
import { expect, test } from './support/fixtures.js';
import { SMALL_PHONE, button, checkScreen, cutApi, enlargeText, shown } from './support/screens.js';

async function download(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await file.path(), 'utf8');
}

async function uploadReport(desk, text) {
  const report = { name: 'report.xml', mimeType: 'text/xml', buffer: Buffer.from(text) };
  await desk.getByLabel('Status report').setInputFiles(report);
  await button(desk, 'Upload').click();
}

test('an IBAN with a bad checksum shows an error and nothing is saved', async ({
  page,
  driver,
}) => {
  await driver.open('/earnings');
  await expect(shown(page, 'No earnings yet')).toBeVisible();
  await checkScreen(page, 'earnings-empty');
  await button(page, 'Add bank account').click();
  await page.getByLabel('Account holder').fill('Åsa Björk');
  await page.getByLabel('IBAN').fill('DE89 3704 0044 0532 0130 01');
  await button(page, 'Save').click();
  await expect(shown(page, 'its check digits do not match')).toBeVisible();
  await checkScreen(page, 'bank-account-wrong');
  expect((await driver.get('/bank-account')).status).toBe(404);

  await page.getByLabel('IBAN').fill('se45 5000 0000 0583 9825 7466');
  await button(page, 'Save').click();
  await expect(shown(page, 'Åsa Björk · SE •••• 7466')).toBeVisible();
  expect(await driver.ok.get('/bank-account')).toMatchObject({ iban: IBANS.SE, country: 'SE' });
});

test('a weekly run over 20.00 is pending at 16.00, and becomes sent with a date', async ({
  page,
  server,
  openAs,
}) => {
  await server.setClock('2031-03-05T10:00:00Z');
  const account = accountIn('DE', { holder: '<b>x</b>' });
  const host = await earningHost(server, { title: '=1+1', account });
  const sessions = [await host.earn(1200), await host.earn(800)];
  await openAs(host, '/earnings');
  await expect(shown(page, /Goes into your next payout, on Mon,? 10 Mar/)).toBeVisible();

  await server.setClock('2031-03-10T08:00:00Z');
  await page.reload();
  await button(page, /Pending.*€16\.00/).click();
  await expect(shown(page, '20% of €20.00')).toBeVisible();
  for (const { plate } of sessions) await expect(shown(page, plate, { exact: true })).toBeVisible();
  await checkScreen(page, 'payout-pending');

  const desk = await openConsole(page, host.operator, '/payouts');
  await desk.getByRole('link', { name: /10 Mar 2031/ }).click();
  expect(await download(desk, button(desk, 'Download'))).toContain('Ccy="EUR">16.00<');
  const row = desk.getByRole('row', { name: '<b>x</b>' });
  await expect(row).toContainText('Pending');
  await expect(button(desk, 'Download again')).toBeVisible();
  await checkScreen(desk, 'console-run');
  await confirmIn(row, 'Mark sent');
  await expect(row).toContainText('Sent10 Mar 2031');

  await page.goto('/earnings');
  await expect(button(page, /Sent 10 Mar 2031.*€16\.00/)).toBeVisible();
  await checkScreen(page, 'earnings');
  const statement = await download(page, button(page, /Statement 2031/));
  expect(statement).toMatch(/^\ufeffYear,.*\r\n2031,Q1,'=1\+1,.*,EUR,2,20.00,0.00,4.00,16.00\r\n/);

  await cutApi(page);
  await page.reload();
  await expect(shown(page, 'Offline. Showing what was saved.')).toBeVisible();
  await expect(button(page, /€16\.00/).first()).toBeVisible();
});

test.describe('on a small phone in German', () => {
  test.use({ locale: 'de-DE', viewport: SMALL_PHONE });

  test("a held payout is released, and fails by the bank's report", async ({
    page,
    server,
    openAs,
  }) => {
    await server.setClock('2031-04-02T10:00:00Z');
    const host = await earningHost(server);
    await host.earn(2500);
    const desk = await openConsole(page, host.operator, '/payouts');
    await confirmIn(desk, 'Run now');
    await expect(desk.getByRole('heading', { name: 'Payout run' })).toBeVisible();

    await host.ok.put('/bank-account', accountIn('NL'));
    await desk.goto('/console/payouts?view=held');
    await button(desk, 'Release').click();
    await expect(desk.getByRole('dialog')).toContainText('NL91 ABNA 0417 1643 00');
    await checkScreen(desk, 'console-release');
    await button(desk, 'Pay the new account').click();
    await expect(desk.getByText('No payout is held.')).toBeVisible();

    const [payout] = await host.payouts();
    const { body: xml } = await payoutDesk(host.operator).download(payout);
    await button(desk, 'Upload bank report').click();
    await uploadReport(desk, xml);
    await expect(desk.getByRole('alert')).toContainText('holds no payment status report');
    await uploadReport(desk, reportOn(xml, { transfers: [[payout, 'RJCT', 'AC04']] }));
    await expect(desk.getByRole('dialog')).toContainText('Marked failed1');
    await checkScreen(desk, 'console-report');

    await openAs(host, '/earnings');
    await expect(shown(page, 'Grund: Das Konto ist aufgelöst.')).toBeVisible();
    await enlargeText(page);
    await checkScreen(page, 'earnings-failed-de');
  });
});

test('the console is for operators, and a refused token returns to sign-in', async ({
  page,
  driver,
}) => {
  const desk = await openConsole(page, driver, '/payouts');
  await expect(desk.getByRole('heading', { name: 'For operators only' })).toBeVisible();
  await driver.ok.post('/auth/sign-out');
  await desk.reload();
  await expect(button(desk, 'Sign in')).toBeVisible();
  await checkScreen(desk, 'console-sign-in');

  await button(desk, 'Sign in').click();
  await expect(desk.getByRole('heading', { name: 'Payouts' })).toBeVisible();
  const restore = await cutApi(desk);
  await button(desk, "Hosts' debts").click();
  await expect(desk.getByRole('alert')).toContainText('The server did not answer');
  await restore();
  await button(desk, 'Try again').click();
  await expect(desk.getByText('No host owes anything.')).toBeVisible();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareFile } from '../../utils/share';
import { refusal, renderScreen } from '../support/render';

jest.mock('../../utils/share', () => ({ shareFile: jest.fn(async () => {}) }));

const now = '2031-03-05T10:00:00Z';
const ACCOUNT = { holder: 'Test Host', iban: 'DE89370400440532013000', country: 'DE' };
const PAYOUT = {
  id: 'p1',
  periodStart: '2031-02-24',
  periodEnd: '2031-03-02',
  amountMinor: 1200,
  currency: 'EUR',
  state: 'sent',
  sentAt: '2031-03-03T12:00:00Z',
  iban: ACCOUNT.iban,
};

const balance = (fields) => ({
  currency: 'EUR',
  accruedMinor: 0,
  pendingMinor: 0,
  paidMinor: 0,
  uncollectedMinor: 0,
  waitReason: null,
  weeks: [{ monday: '2031-03-03', netMinor: 50 }],
  spaces: [],
  ...fields,
});

const openEarnings = (currencies, more) =>
  renderScreen('Earnings', {
    now,
    answers: {
      'GET /earnings': { payouts: [] },
      'GET /earnings/overview': { nextRunAt: '2031-03-09T23:00:00Z', years: [2031], currencies },
      'GET /bank-account': ACCOUNT,
      ...more,
    },
  });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new host is led to the bank account', async () => {
  const { navigation } = await openEarnings([], { 'GET /bank-account': refusal(404, 'not_found') });
  await screen.findByText('No earnings yet');
  await press('Add bank account');
  expect(navigation.getCurrentRoute().name).toBe('BankAccount');
  await screen.findByLabelText('IBAN');
});

test('each currency says when it is paid, or why it waits', async () => {
  const spaces = [{ spaceId: 's1', title: 'Drive', sessions: 3, netMinor: 50, occupancy: 0.254 }];
  await openEarnings([
    balance({ accruedMinor: 1600, spaces }),
    balance({ currency: 'SEK', accruedMinor: 800, waitReason: 'below_minimum' }),
  ]);
  await screen.findByText(/Goes into your next payout, on Mon.*10/);
  expect(screen.getByText('3 sessions · 25% occupied')).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'SEK' }));
  expect(screen.getByText(/Payouts start at SEK 10\. Earn SEK 2 more/)).toBeTruthy();
});

test("a failed payout gives the bank's reason", async () => {
  const failed = { ...PAYOUT, state: 'failed', sentAt: null, failureCode: 'AC04' };
  await openEarnings([balance({ accruedMinor: 1200 })], { 'GET /earnings': { payouts: [failed] } });
  await screen.findByText('Reason: The account is closed.');
  expect(screen.getByRole('button', { name: 'Check bank account' })).toBeTruthy();
});

test('the statement is shared as a file that spreadsheets read as UTF-8', async () => {
  const { backend } = await openEarnings([balance()], { 'GET /earnings/statement': 'Year\r\n' });
  await press(/Statement 2031/);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(backend.callsTo('GET /earnings/statement')[0].params).toEqual({ year: 2031 });
  expect(shareFile).toHaveBeenCalledWith({
    name: 'earnings-2031.csv',
    mimeType: 'text/csv',
    text: '\ufeffYear\r\n',
  });
});

test('a payout opens down to its sessions, refunds and commission', async () => {
  const stay = { sessionId: 's', spaceTitle: 'Drive', plate: 'AB-123', start: now, actualEnd: now };
  const breakdown = {
    sessions: 1,
    capturedMinor: 2000,
    refundedMinor: 500,
    returnedMinor: 0,
    rates: [{ basisPoints: 2000, grossMinor: 1500, commissionMinor: 300 }],
    netMinor: 1200,
  };
  const items = [{ id: 2, kind: 'refund', amountMinor: -500, ...stay }];
  await renderScreen('Payout', {
    now,
    params: { payoutId: 'p1' },
    answers: {
      'GET /payouts/p1': { ...PAYOUT, breakdown },
      'GET /payouts/p1/lines': { items, nextCursor: null },
    },
  });
  await screen.findByText('Refund to AB-123');
  for (const text of [
    /^Sent .*2031$/,
    '20% of €15.00',
    '-€3.00',
    /^(24 Feb – 2 Mar|Feb 24 – Mar 2)$/,
  ]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
});

test('a wrong IBAN is explained and not sent, and a failed save keeps what was typed', async () => {
  const { backend } = await renderScreen('BankAccount', {
    answers: { 'PUT /bank-account': refusal(503, 'unavailable') },
  });
  await type('IBAN', 'DE89 3704 0044 0532 0130');
  await press('Save');
  expect(screen.getByText(/has 22 characters\. This one has 20/)).toBeTruthy();
  expect(screen.getByText('Enter the holder’s name.')).toBeTruthy();
  expect(backend.callsTo('PUT /bank-account')).toEqual([]);

  await type('Account holder', 'Test Host');
  await type('IBAN', 'nl91abna0417164300');
  await press('Save');
  await screen.findByText(/briefly unavailable/);
  expect(backend.callsTo('PUT /bank-account')[0].body).toMatchObject({
    iban: 'NL91ABNA0417164300',
    country: 'NL',
  });
  expect(screen.getByLabelText('Account holder').props.value).toBe('Test Host');
});

test("another IBAN brings a warning, and leaves the old bank's BIC behind", async () => {
  const saved = { ...ACCOUNT, iban: 'CH9300762011623852957', bic: 'UBSWCHZH80A' };
  const { backend, navigation } = await renderScreen('BankAccount', {
    answers: { 'GET /bank-account': saved, 'PUT /bank-account': ({ body }) => body },
  });
  expect((await screen.findByLabelText('BIC (optional)')).props.value).toBe('UBSWCHZH80A');
  await type('IBAN', 'SE4550000000058398257466');
  expect(screen.getByText(/put on hold/)).toBeTruthy();
  await press('Save');
  await waitFor(() => expect(navigation.getCurrentRoute().name).not.toBe('BankAccount'));
  expect(backend.callsTo('PUT /bank-account')[0].body).toMatchObject({ bic: null, country: 'DE' });
});

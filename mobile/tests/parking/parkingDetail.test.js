import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { NOW, answerOf, locationOf, offerOf } from '../map/fixtures';
import { refusal, renderScreen } from '../support/render';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function openDetail({ location, offers, around = answerOf([], []), params, now = NOW }) {
  const answer = { location: locationOf('here', location), offers, unavailableProviders: [] };
  return renderScreen('ParkingDetail', {
    params: { locationId: 'here', durationMinutes: 120, ...params },
    now,
    answers: { 'GET /locations/here': answer, 'GET /offers': around },
  });
}

test('the chosen provider goes to Start session, without a start that it cannot book', async () => {
  const { navigation } = await openDetail({
    offers: [offerOf('here'), offerOf('here', { providerName: 'Beta', ratePerHourMinor: 300 })],
    params: { start: '2027-01-13T09:00:00.000Z' },
  });
  fireEvent.press(await screen.findByRole('radio', { name: /^Beta/ }));
  expect(screen.getByText(/Beta starts parking at once/)).toBeTruthy();
  fireEvent.press(screen.getByText('Park here'));
  expect(navigation.getCurrentRoute().params).toEqual({
    locationId: 'here',
    offerId: 'here Beta',
    durationMinutes: 120,
  });
});

test.each([
  ['2027-01-12T20:30:00Z', /Closed when you arrive/, 'Closed now'],
  ['2027-01-12T19:00:00Z', /^Closes at (22:00|10:00)/, 'Open now'],
])(
  'at %s a Helsinki garage that closes at 22:00 says why it has no price',
  async (now, why, state) => {
    await openDetail({
      now: Date.parse(now),
      location: { timezone: 'Europe/Helsinki' },
      offers: [
        offerOf('here', { openingHours: [{ days: EVERY_DAY, from: '07:00', to: '22:00' }] }),
      ],
    });
    expect(await screen.findByText(why)).toBeTruthy();
    expect(screen.getByText(state)).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Park here' })).toBeDisabled();
  },
);

test('an unknown price is not free, and directions open the phone’s own maps', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openDetail({
    location: { priceText: '3 GBP', maxHeightCm: 190, customersOnly: true },
    offers: [],
  });
  await screen.findByText('Price unknown');
  for (const text of [
    /does not mean that it is free/,
    'The source says: 3 GBP',
    /^1\.9\sm$/,
    'Customers only',
  ]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  expect(screen.queryByText('Park here')).toBeNull();
  fireEvent.press(screen.getByText('Directions'));
  const urls = {
    ios: 'maps://?daddr=52.52,13.405&dirflg=d',
    android: 'geo:52.52,13.405?q=52.52,13.405',
  };
  expect(openURL).toHaveBeenCalledWith(urls[Platform.OS]);
});

test('the hint skips places that are far, for customers, inexact or in another currency', async () => {
  const cheap = { ratePerHourMinor: 10 };
  const ladder = [{ upToMinutes: 180, totalMinor: 50 }];
  await openDetail({
    offers: [offerOf('here')],
    around: answerOf(
      [
        locationOf('Far', { lat: 52.528 }),
        locationOf('Shop', { customersOnly: true }),
        locationOf('Sampled'),
        locationOf('Abroad'),
        locationOf('Yard', { lat: 52.522 }),
      ],
      [
        offerOf('Far', cheap),
        offerOf('Shop', cheap),
        offerOf('Sampled', { ladder, sampled: true }),
        offerOf('Abroad', { ...cheap, currency: 'PLN' }),
        offerOf('Yard', { ratePerHourMinor: 150 }),
      ],
    ),
  });
  expect(await screen.findByText(/^Save /)).toHaveTextContent('Save €1.00 at Yard');
});

test('a tariff with bands reads as sentences', async () => {
  const bands = [{ days: [1, 2, 3, 4, 5, 7], from: '07:00', to: '21:00', ratePerHourMinor: 310 }];
  await openDetail({
    offers: [offerOf('here', { bands, ratePerHourMinor: 0, dailyCapMinor: 1500 })],
  });
  await screen.findByText('Mon–Fri, Sun 07:00–21:00: €3.10 an hour');
  expect(screen.getByText('At other times: Free')).toBeTruthy();
  expect(screen.getByText('At most €15.00 for each 24 hours')).toBeTruthy();
});

test('a place that is gone says so', async () => {
  await renderScreen('ParkingDetail', {
    params: { locationId: 'gone' },
    answers: { 'GET /locations/gone': refusal(404, 'not_found') },
  });
  expect(await screen.findByText('That no longer exists.')).toBeTruthy();
});

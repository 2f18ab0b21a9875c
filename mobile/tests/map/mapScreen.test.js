import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { methods } from 'react-native-maps';
import { refusal, renderScreen } from '../support/render';
import { BERLIN, NOW, answerOf, layOutMap, locationOf, offerOf } from './fixtures';

const HERE = { coords: { latitude: BERLIN.lat, longitude: BERLIN.lng } };
const TWO_PLACES = answerOf(
  [locationOf('Rathaus'), locationOf('Park', { lat: 52.523 })],
  [
    offerOf('Rathaus'),
    offerOf('Rathaus', { providerName: 'Beta', ratePerHourMinor: 300 }),
    offerOf('Park', { ratePerHourMinor: 450, isGreen: true }),
  ],
);

async function openMap(offers, { params = { focus: BERLIN }, answers } = {}) {
  const app = await renderScreen('Map', {
    params,
    now: NOW,
    answers: { 'GET /offers': offers, 'GET /clusters': { clusters: [] }, ...answers },
  });
  return { ...app, map: await layOutMap() };
}

const markers = () =>
  screen.UNSAFE_queryAllByType('Marker').filter(({ props }) => props.identifier);
const expectPins = (labels) =>
  waitFor(() =>
    expect(
      markers()
        .map(({ props }) => props.accessibilityLabel)
        .sort(),
    ).toEqual(labels),
  );
const permit = (answer) => Location.getForegroundPermissionsAsync.mockResolvedValueOnce(answer);

beforeEach(() => {
  jest.clearAllMocks();
  delete Constants.expoConfig.extra.googleMaps;
});

test('each location has one marker, redrawn on a change, which opens its detail', async () => {
  const { navigation, map } = await openMap(TWO_PLACES);
  await expectPins(['Park, €9.00, Green', 'Rathaus, €4.00, Cheapest']);
  expect(markers().map(({ props }) => props.tracksViewChanges)).toEqual([false, false]);
  expect(map.props.provider).toBeUndefined();

  const markerOf = (id) => markers().find(({ props }) => props.identifier === id);
  const [rathaus, park] = ['Rathaus', 'Park'].map(markerOf);
  methods.redraw.mockClear();
  fireEvent.press(screen.getByLabelText(/^Duration/));
  fireEvent.press(screen.getByRole('radio', { name: /^3\sh$/ }));
  await expectPins(['Park, €13.50, Green', 'Rathaus, €6.00, Cheapest']);
  expect(methods.redraw).toHaveBeenCalledTimes(2);
  // A longer price is a new marker, since Android would clip it to the old size.
  expect([markerOf('Rathaus') === rathaus, markerOf('Park') === park]).toEqual([true, false]);

  fireEvent.press(markerOf('Rathaus'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ParkingDetail',
    params: { locationId: 'Rathaus', durationMinutes: 180 },
  });
});

test('Google draws the map where the platform has a key, and it opens at the phone', async () => {
  Constants.expoConfig.extra.googleMaps = { [Platform.OS]: true };
  permit({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(HERE);
  const { map } = await openMap(TWO_PLACES, { params: {} });
  expect(map.props).toMatchObject({
    provider: 'google',
    showsUserLocation: true,
    initialRegion: HERE.coords,
  });
});

test('a position that comes late moves the map from Europe to the phone', async () => {
  let arrive;
  permit({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValueOnce(
    new Promise((resolve) => (arrive = resolve)),
  );
  const { map } = await openMap(TWO_PLACES, { params: {} });
  expect(map.props.initialRegion.longitudeDelta).toBeGreaterThan(30);
  arrive(HERE);
  await expectPins(['Park, €9.00, Green', 'Rathaus, €4.00, Cheapest']);
  expect(methods.animateToRegion.mock.calls).toEqual([
    [expect.objectContaining(HERE.coords), expect.any(Number)],
  ]);
});

test('a blocked permission leads to the settings, and a cluster zooms in', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const clusters = [{ ...BERLIN, count: 1200, demo: false }];
  await openMap(TWO_PLACES, { params: {}, answers: { 'GET /clusters': { clusters } } });
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });
  fireEvent.press(await screen.findByText('Enable location'));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());

  await expectPins(['1,200 car parks. Zoom in']);
  fireEvent.press(markers()[0]);
  expect(methods.animateToRegion.mock.calls[0][0]).toMatchObject(HERE.coords);
});

test('an expired offer is hidden, and a cut-off answer says so', async () => {
  const expired = offerOf('Rathaus', {
    ratePerHourMinor: 1,
    providerName: 'Old',
    validUntil: new Date(NOW - 60_000).toISOString(),
  });
  await openMap(
    answerOf([locationOf('Rathaus')], [expired, offerOf('Rathaus')], { truncated: true }),
  );
  await expectPins(['Rathaus, €4.00, Cheapest']);
  expect(screen.getByText(/Only the nearest places/)).toBeTruthy();
});

test('each currency at a border has its own cheapest', async () => {
  await openMap(
    answerOf(
      [locationOf('West'), locationOf('East', { lat: 52.523, countryCode: 'PL' })],
      [offerOf('West'), offerOf('East', { currency: 'PLN', ratePerHourMinor: 500 })],
    ),
  );
  await expectPins(['East, PLN\u00a010.00, Cheapest', 'West, €4.00, Cheapest']);
});

test('a failure offers a retry', async () => {
  const { backend } = await openMap(refusal(500, 'internal_error'));
  await screen.findByText('Prices did not load');
  backend.answers['GET /offers'] = answerOf([], []);
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('No parking known here')).toBeTruthy();
});

test('a search moves the map to the place', async () => {
  const paris = { name: 'Paris', address: 'France', lat: 48.85, lng: 2.35, kind: 'town' };
  const { backend } = await openMap(TWO_PLACES, { answers: { 'GET /geocode': [paris] } });
  fireEvent.press(screen.getByLabelText(/^Search/));
  fireEvent.changeText(await screen.findByLabelText('Place, address or zone code'), ' par ');
  fireEvent.press(await screen.findByText('Paris'));
  await waitFor(() =>
    expect(methods.animateToRegion.mock.calls[0][0]).toMatchObject({ latitude: 48.85 }),
  );
  expect(backend.callsTo('GET /geocode')[0].params).toMatchObject({ q: 'par', lat: 52.52 });
});

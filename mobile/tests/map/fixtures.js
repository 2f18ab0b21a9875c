import { fireEvent, screen } from '@testing-library/react-native';

export const NOW = Date.parse('2027-01-12T10:00:00Z');
export const BERLIN = { lat: 52.52, lng: 13.405 };

export const locationOf = (id, fields) => ({
  id,
  name: id,
  address: 'Rathausstraße 1',
  countryCode: 'DE',
  timezone: 'Europe/Berlin',
  source: 'partner',
  hasEvCharging: false,
  ...BERLIN,
  ...fields,
});

export const offerOf = (locationId, fields) => ({
  id: `${locationId} ${fields?.providerName}`,
  locationId,
  providerName: 'Alpha',
  providerKind: 'partner',
  currency: 'EUR',
  ratePerHourMinor: 200,
  isGreen: false,
  bookable: true,
  fetchedAt: new Date(NOW).toISOString(),
  validUntil: null,
  ...fields,
});

export const answerOf = (locations, offers, fields) => ({
  locations,
  offers,
  unavailableProviders: [],
  truncated: false,
  ...fields,
});

/** Gives the map its size, as a phone would, and then says that it has loaded. */
export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  const map = screen.UNSAFE_getByType('MapView');
  fireEvent(map, 'mapReady');
  return map;
}

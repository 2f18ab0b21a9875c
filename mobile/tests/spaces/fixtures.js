import { gridOf } from '@kerbwise/rules/availability';

export const NOW = '2027-01-11T08:00:00Z';

export const SPACE = {
  id: '00000000-0000-4000-8000-0000000000aa',
  locationId: '00000000-0000-4000-8000-0000000000bb',
  title: 'Driveway by the park',
  address: 'Gartenstraße 5, Berlin',
  lat: 52.5301,
  lng: 13.3925,
  timezone: 'Europe/Berlin',
  currency: 'EUR',
  type: 'permanent',
  eventStart: null,
  eventEnd: null,
  capacity: 1,
  ratePerHourMinor: 150,
  minChargeMinor: 0,
  dailyCapMinor: null,
  hasEvCharging: false,
  evExtraPerHourMinor: null,
  availability: gridOf(() => true),
  blockedDates: [],
  photos: [],
  photoLinks: [],
  rules: '',
  accessNotes: '',
  status: 'live',
  isGreen: false,
  parkedNow: 0,
  upcoming: 0,
};

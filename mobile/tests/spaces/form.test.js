import { dateRuns, withDates } from '../../utils/spaces/calendar';
import {
  BLANK_FORM,
  addressAfterChoosing,
  differences,
  formOf,
  readForm,
} from '../../utils/spaces/form';
import { priceSpread } from '../../utils/spaces/prices';
import { NOW, SPACE } from './fixtures';

const read = (values, space = SPACE) =>
  readForm({ ...formOf(space), ...values }, { nowMs: Date.parse(NOW), submitting: true });

test.each([
  ['1,50', 150],
  ['1.15', 115],
  [' 2 ', 200],
  ['1 350', 135000],
  ['0', 0],
])('a rate typed as "%s" is %i minor units', (ratePerHourMinor, minor) => {
  expect(read({ ratePerHourMinor })).toEqual({
    fields: expect.objectContaining({ ratePerHourMinor: minor }),
    faults: {},
  });
});

test('each input that cannot be read is named, and none is taken for empty', () => {
  const typed = {
    ratePerHourMinor: '1.234',
    dailyCapMinor: '0',
    minChargeMinor: 'two',
    capacity: '1,5',
  };
  expect(read(typed).faults).toEqual({
    ratePerHourMinor: 'amount',
    dailyCapMinor: 'aboveZero',
    minChargeMinor: 'amount',
    capacity: 'capacity',
  });
  expect(read(BLANK_FORM).faults).toEqual({
    address: 'required',
    pin: 'pin',
    title: 'required',
    ratePerHourMinor: 'amount',
  });
});

test('an event that ends too early is named beside other faults', () => {
  const event = { type: 'event', eventStart: Date.parse(NOW) + 9, eventEnd: Date.parse(NOW) + 9 };
  expect(read({ ...event, flat: true, flatPriceMinor: '' }).faults).toEqual({
    eventEnd: 'eventEnd',
    flatPriceMinor: 'amount',
  });
});

test.each([
  {},
  { currency: 'ISK', ratePerHourMinor: 230, dailyCapMinor: 2000, minChargeMinor: 100 },
  { hasEvCharging: true, evExtraPerHourMinor: 115, blockedDates: ['2027-01-11'] },
  {
    type: 'event',
    eventStart: '2027-03-27T17:00:00.000Z',
    eventEnd: '2027-03-28T03:00:00.000Z',
    ratePerHourMinor: 0,
    minChargeMinor: 800,
    dailyCapMinor: 800,
  },
])('a space that is opened and saved is unchanged: %j', (fields) => {
  const space = { ...SPACE, ...fields };
  expect(differences(space, read({}, space).fields)).toEqual({});
});

test.each([
  ['pots', 'town', 'Potsdam', 'Potsdam, Germany'],
  ['Am Kanal, Potsdam', 'town', 'Potsdam', 'Am Kanal, Potsdam'],
  ['Am Kanal 5, Potsdam', 'street', 'Am Kanal', 'Am Kanal 5, Potsdam'],
  ['am kanal 5', 'address', 'Am Kanal 5', 'Am Kanal 5, Germany'],
])('"%s" and the %s %s give the address "%s"', (typed, kind, name, expected) => {
  expect(addressAfterChoosing(typed, { kind, name, address: 'Germany' })).toBe(expected);
});

test('blocked dates join into runs across a month and a change of the clocks', () => {
  const dates = withDates(['2027-03-26', '2027-05-01'], '2027-03-27', '2027-04-01');
  expect(dateRuns(dates)).toEqual([
    { first: '2027-03-26', last: '2027-04-01' },
    { first: '2027-05-01', last: '2027-05-01' },
  ]);
});

test("nearby prices count each other place once, by its exact price in the space's currency", () => {
  const offer = (locationId, totalMinor, more) => ({
    locationId,
    totalMinor,
    currency: 'EUR',
    exact: true,
    ...more,
  });
  const offers = [
    offer('a', 300),
    offer('a', 200),
    offer('b', 450),
    offer('c', 100),
    offer('own', 1),
    offer('closed', null),
    offer('sampled', 9000, { exact: false }),
    offer('abroad', 2000, { currency: 'CHF' }),
  ];
  expect(priceSpread({ locations: [], offers }, { currency: 'EUR', ownLocationId: 'own' })).toEqual(
    {
      count: 3,
      lowest: 100,
      typical: 200,
      highest: 450,
      demo: false,
    },
  );
});

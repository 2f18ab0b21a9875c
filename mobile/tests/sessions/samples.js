export const at = (time) => new Date(`2027-03-02T${time}:00+01:00`).toISOString();

/** Parked in Stockholm from 08:00 to 12:00 at 20 SEK an hour. */
export const RUNNING = {
  id: 's1',
  vehicleId: 'v1',
  state: 'active',
  plate: 'ABC-123',
  vehicleCountry: 'SE',
  createdAt: at('08:00'),
  start: at('08:00'),
  plannedEnd: at('12:00'),
  leaveBy: at('12:00'),
  latestEnd: at('20:00'),
  currency: 'SEK',
  amountMinor: 8000,
  lines: [{ kind: 'parking', amountMinor: 8000 }],
  tariff: { ratePerHourMinor: 2000, minChargeMinor: 0 },
  place: {
    name: 'Sergels torg',
    timezone: 'Europe/Stockholm',
    zoneCode: '12',
    providerName: 'Alpha',
  },
};

export const ENDED = {
  ...RUNNING,
  state: 'ended',
  actualEnd: at('10:05'),
  amountMinor: 4500,
  lines: [{ kind: 'parking', amountMinor: 4500 }],
  receiptNumber: '00000007',
};

/** Answers `GET /sessions` from what `current()` gives. */
export const listing =
  (current) =>
  ({ params }) => ({
    items: current().filter(({ state }) => ['pending', 'active'].includes(state) === params.open),
    nextCursor: null,
  });

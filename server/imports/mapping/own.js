// Our own columns, as the mapping that applies when none is given.

export const OWN_MAPPING = {
  own: true,
  id: 'own',
  name: 'Operator’s own data',
  columns: {
    id: 'id',
    name: 'name',
    address: 'address',
    lat: 'lat',
    lng: 'lng',
    provider: 'provider',
    currency: 'currency',
    ratePerHour: 'rate_per_hour',
    minCharge: 'min_charge',
    dailyCap: 'daily_cap',
    zoneCode: 'zone_code',
    evCharging: 'ev_charging',
    openingHours: 'opening_hours',
  },
  required: ['id', 'name', 'lat', 'lng'],
};

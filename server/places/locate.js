import { COUNTRIES } from '@kerbwise/rules/countries';
import tzLookup from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';

/** `{countryCode, timezone, currency}` at a point, or null outside the countries that are covered. */
export function locate({ lat, lng }) {
  const country =
    COUNTRIES[iso1A2Code([lng, lat], { level: 'territory' })] ?? COUNTRIES[iso1A2Code([lng, lat])];
  if (!country) return null;
  // The zone lookup is coarse near borders, so it only chooses among the country's own zones.
  const found = country.zones.length > 1 && tzLookup(lat, lng);
  const timezone = country.zones.includes(found) ? found : country.zones[0];
  return { countryCode: country.code, timezone, currency: country.currency };
}

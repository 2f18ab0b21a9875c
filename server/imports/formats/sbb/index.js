// Swiss Park+Rail: GeoJSON whose `pricingModel` is in centimes and minutes.
import { priceStay } from '@kerbwise/rules/price';
import { z } from 'zod';
import { UsageError } from '../../../usageError.js';
import { readFeatures } from '../../files/features.js';
import { centreOf, pointsOf } from '../../positions.js';
import { ONLY_ZEROS } from '../../prices.js';
import { readCount, readHours } from '../../values.js';

const DAYS = ['MONDAY', 'TUESDAY', 'WEDNESDAY', 'THURSDAY', 'FRIDAY', 'SATURDAY', 'SUNDAY'];
const MIDNIGHT = '00:00';

const whole = z.int().min(0).max(1_000_000);
const text = z.string().nullish();
const pricingSchema = z.object({
  minimumDuration: whole.nullish(),
  maximumDuration: whole.nullish(),
  maximumDayPrice: whole.nullish(),
  viableIncrement: whole.min(1),
  priceSegments: z.array(z.object({ startingFrom: whole, price: whole })).max(50),
});
const facilitySchema = z.object({
  displayName: z.string(),
  publicAccess: z.boolean(),
  parkingFacilityCategory: z.string(),
  address: z.object({ addressLine: text, postalCode: text, city: text }).nullish(),
  capacities: z.array(z.object({ categoryType: text, total: whole.nullish() })).nullish(),
  operationTime: z
    .object({ operatingFrom: text, operatingTo: text, daysOfWeek: z.array(z.string()).nullish() })
    .nullish(),
  pricingModel: pricingSchema.nullish().catch(null),
});

/** The operating times as opening hours, unless they are the whole week. */
function hoursText(operationTime) {
  const { operatingFrom, operatingTo, daysOfWeek } = operationTime ?? {};
  const [from, to] = [operatingFrom, operatingTo].map((time) => time?.slice(0, 5) ?? MIDNIGHT);
  const days = DAYS.filter((day) => daysOfWeek?.includes(day) ?? true);
  if (from === to && days.length === DAYS.length) return undefined;
  const names = days.map((day) => day[0] + day[1].toLowerCase());
  return `${names.join(',')} ${from}-${to === MIDNIGHT ? '24:00' : to}`;
}

function priceOf(model) {
  const { priceSegments: segments, viableIncrement: step, minimumDuration } = model;
  if (segments.every(({ price }) => price === 0)) return ONLY_ZEROS;
  if (segments[0].startingFrom !== 0 || segments.some((one) => one.startingFrom % step !== 0)) {
    return { doubt: 'the price segments do not follow the steps' };
  }
  const [first, ...later] = segments.map(({ startingFrom, price }) => ({
    fromMinute: startingFrom,
    ratePerHourMinor: (price * 60) / step,
  }));
  const rates = {
    ratePerHourMinor: first.ratePerHourMinor,
    tiers: later.length > 0 ? [first, ...later] : undefined,
    stepMinutes: step,
    dailyCapMinor: model.maximumDayPrice || undefined,
  };
  const shortest = minimumDuration > step && priceStay(rates, { seconds: minimumDuration * 60 });
  const limits = {
    minChargeMinor: shortest ? shortest.totalMinor : undefined,
    maxStayMinutes: model.maximumDuration || undefined,
  };
  return { currency: 'CHF', tariff: { ...rates, ...limits } };
}

function carParkOf({ at, id, geometry }, facility) {
  const { address, capacities, pricingModel } = facility;
  const row = { at, ref: `sbb:${id}`, ...centreOf(pointsOf(geometry)) };
  if (facility.parkingFacilityCategory !== 'CAR') return { ...row, leftOut: 'not for cars' };
  if (!facility.publicAccess) return { ...row, leftOut: 'not public' };
  const places = (kind) => capacities?.find((one) => one.categoryType === kind)?.total;
  const town = [address?.postalCode, address?.city].filter(Boolean).join(' ');
  return {
    ...row,
    // Most are named after their station alone.
    name: facility.displayName.replace(/^(?!.*(P ?\+ ?R|Parking))/i, 'P+Rail '),
    address: [address?.addressLine, town].filter(Boolean).join(', '),
    town: address?.city,
    hasEvCharging: places('WITH_CHARGING_STATION') > 0,
    details: {
      ...readHours(hoursText(facility.operationTime)),
      capacity: readCount(places('STANDARD')),
      paid: pricingModel?.priceSegments.some(({ price }) => price > 0) || undefined,
    },
    readPrice: () => pricingModel && priceOf(pricingModel),
  };
}

async function* read(file) {
  let recognised = false;
  for await (const feature of readFeatures(file)) {
    const { data, error } = facilitySchema.safeParse(feature.properties);
    recognised ||= Boolean(data);
    if (error) yield { at: feature.at, fault: `an unreadable ${error.issues[0].path[0]}` };
    else if (!/^[\w-]{1,100}$/.test(feature.id ?? '')) yield { at: feature.at, fault: 'no id' };
    else yield carParkOf(feature, data);
  }
  if (!recognised) throw new UsageError('No feature has the properties of Swiss Park+Rail.');
}

export const sbb = {
  title: 'Swiss Park+Rail (GeoJSON)',
  recognises: ({ container, head }) => container === 'json' && head.includes('"pricingModel"'),
  source: {
    id: 'sbb',
    kind: 'official',
    name: 'SBB Park+Rail',
    credit: 'Source: opentransportdata.swiss',
    url: 'https://opentransportdata.swiss',
    licence: 'opentransportdata.swiss terms of use',
  },
  read,
};

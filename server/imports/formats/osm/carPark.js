// A car park from the tags of an object with `amenity=parking`.
import { readCount, readHeightCm, readHours, readYes } from '../../values.js';
import { feeDetails, readFees } from './fees.js';
import { readMinutes } from './priceText.js';

// Any other value of `access` names a group, such as staff, residents or coaches.
const ANYONE = ['yes', 'permissive', 'public', 'designated', 'unknown', 'fixme'];
const CUSTOMERS = ['customers', 'customer', 'destination', 'visitors'];
const PRIVATE_KINDS = ['carports', 'garage_boxes', 'sheds', 'construction'];
const LONGEST_LIMIT_MINUTES = 366 * 1440;

const allows = (access, values) =>
  access.split(';').some((one) => values.includes(one.trim().toLowerCase()));

/** The access values that bind a car. A rule for cars lifts a general `no`, but not `private`. */
function accessOf(tags) {
  const forCars = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle;
  return [forCars && tags.access === 'no' ? undefined : tags.access, forCars].filter(Boolean);
}

function whyNotPublic(tags, access) {
  const barred = access.find((value) => !allows(value, [...ANYONE, ...CUSTOMERS]));
  if (barred) return `not public (access=${barred.slice(0, 30)})`;
  if (!tags.motorcar && [tags.hgv, tags.bus, tags.tourist_bus].includes('designated')) {
    return 'for lorries or coaches';
  }
  if (access.length > 0) return undefined;
  if (PRIVATE_KINDS.includes(tags.parking)) return `not public (parking=${tags.parking})`;
  const hints = `${tags.fee} ${tags['parking:condition']}`;
  return /private|staff|employee|resident/i.test(hints) ? 'for staff or residents' : undefined;
}

function readLimit(text) {
  // A bare number is minutes, unless it could as well be hours.
  const bare = /^\d+$/.test(text) && text >= 15 && text % 5 === 0;
  return readMinutes(bare ? `${text} min` : text);
}

/** The longest stay. A limit that holds only at times is applied always: overstaying is fined. */
function longestStay({ maxstay = '', 'maxstay:conditional': conditional = '' }) {
  const timed = [...conditional.matchAll(/(?:^|;)([^;@]+)@ ?\(?(?:[A-Z]\w\b|\d)/g)];
  const limits = [maxstay, ...timed.map((rule) => rule[1])].map((text) => readLimit(text.trim()));
  const shortest = Math.min(...limits.filter(Boolean));
  return shortest <= LONGEST_LIMIT_MINUTES ? shortest : undefined;
}

function addressOf(tags) {
  const line = (...keys) => keys.flatMap((key) => tags[`addr:${key}`] ?? []).join(' ');
  return [line('street', 'housenumber'), line('postcode', 'city')].filter(Boolean).join(', ');
}

export function carParkOf(tags) {
  const access = accessOf(tags);
  const leftOut = whyNotPublic(tags, access);
  if (leftOut) return { leftOut };
  const maxStayMinutes = longestStay(tags);
  return {
    name: tags.name,
    address: addressOf(tags),
    town: tags['addr:city'],
    hasEvCharging: readYes(tags['capacity:charging'] ?? tags.charging),
    details: {
      ...readHours(tags.opening_hours),
      ...feeDetails(tags),
      capacity: readCount(tags.capacity),
      maxHeightCm: readHeightCm(tags.maxheight ?? tags['maxheight:physical']),
      maxStayMinutes,
      customersOnly: access.some((value) => !allows(value, ANYONE)) || undefined,
    },
    readPrice(currency) {
      const price = readFees(tags, currency);
      return price?.tariff ? { tariff: { ...price.tariff, maxStayMinutes } } : price;
    },
  };
}

// The zoomed-out map, coverage, and search by zone code.
import { countrySchema, textSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { queryNumber } from '../http/inputs.js';
import { locationSchema, queryLat, queryLng } from './schemas.js';
import { findZones } from './zones.js';

// A map that is zoomed far out reports edges beyond the poles and the date line.
const edge = queryNumber(z.number().min(-1000).max(1000));
const point = { lat: z.number(), lng: z.number() };
const levels = { bookable: z.int(), priced: z.int(), locationOnly: z.int(), demo: z.int() };

export const mapRoutes = ({ db, feeds, counts }) => [
  {
    method: 'get',
    path: '/clusters',
    catalogue: true,
    summary: 'The locations in a box, counted in at most 150 clusters',
    query: z
      .object({ south: edge, west: edge, north: edge, east: edge })
      .refine((box) => box.south <= box.north, { path: ['north'], error: 'Is below south' })
      .refine((box) => box.west <= box.east, { path: ['east'], error: 'Is below west' }),
    response: z.object({
      clusters: z.array(z.object({ ...point, count: z.int(), demo: z.boolean() })),
    }),
    handle: async ({ query }) => ({ clusters: await counts.clusters(query) }),
  },
  {
    method: 'get',
    path: '/coverage',
    catalogue: true,
    summary: 'Locations by country and level, with demo data counted apart',
    response: z.object({ countries: z.array(z.object({ countryCode: z.string(), ...levels })) }),
    handle: async () => ({ countries: await counts.countries() }),
  },
  {
    method: 'get',
    path: '/coverage/:countryCode',
    catalogue: true,
    summary: "Locations in a country's cities",
    params: z.object({ countryCode: countrySchema }),
    response: z.object({ cities: z.array(z.object({ name: z.string(), ...point, ...levels })) }),
    handle: async ({ params }) => ({ cities: await counts.cities(params.countryCode) }),
  },
  {
    method: 'get',
    path: '/zones',
    catalogue: true,
    summary: 'The locations with a zone code, nearest first',
    query: z.object({ code: textSchema(100), lat: queryLat.optional(), lng: queryLng.optional() }),
    response: z.array(
      z.object({ zoneCode: z.string(), providerName: z.string(), location: locationSchema }),
    ),
    handle: ({ query }) => findZones({ db, feeds }, query),
  },
];

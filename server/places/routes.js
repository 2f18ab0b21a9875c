import { latSchema, lngSchema, textSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { queryNumber } from '../http/inputs.js';
import { basemapOf } from './basemap.js';
import { LANGUAGES } from './countryNames.js';
import { presentPlace } from './present.js';
import { addressAt } from './reverse.js';
import { search } from './search.js';
import { townIndex } from './townIndex.js';

const lat = queryNumber(latSchema);
const lng = queryNumber(lngSchema);
const point = { lat: z.number(), lng: z.number() };
const place = z.object({
  name: z.string(),
  address: z.string(),
  ...point,
  countryCode: z.string(),
});

export const placeRoutes = (db) => [
  {
    method: 'get',
    path: '/geocode',
    summary:
      'Towns, streets, addresses and named places, best first. `lat` and `lng` favour the near',
    catalogue: true,
    query: z
      .object({
        q: textSchema(200),
        lat: lat.optional(),
        lng: lng.optional(),
        language: z.enum(LANGUAGES).default('en'),
      })
      .refine((query) => (query.lat === undefined) === (query.lng === undefined), {
        error: 'Give both lat and lng, or neither',
        path: ['lng'],
      }),
    response: z.array(
      place.extend({
        kind: z.enum(['town', 'street', 'address', 'postcode', 'poi']),
        category: z.enum(['station', 'airport', 'stadium', 'parking']).optional(),
      }),
    ),
    async handle({ query }) {
      const towns = await townIndex();
      const focus = query.lat === undefined ? undefined : query;
      const places = await search({ db, towns, focus }, query.q);
      return places.map((each) => presentPlace(each, towns, query.language));
    },
  },
  {
    method: 'get',
    path: '/geocode/reverse',
    summary: 'The address, country, time zone and currency at a point',
    catalogue: true,
    query: z.object({ lat, lng }),
    response: place.extend({ timezone: z.string(), currency: z.string() }),
    refusals: { 422: ['outside_coverage'] },
    handle: async ({ query }) => addressAt({ db, towns: await townIndex() }, query),
  },
  {
    method: 'get',
    path: '/basemap',
    summary: 'The largest towns in a box and, in a small one, its imported streets',
    catalogue: true,
    query: z
      .object({ south: lat, west: lng, north: lat, east: lng })
      .refine((box) => box.south <= box.north, { error: 'Is south of south', path: ['north'] })
      .refine((box) => box.west <= box.east, { error: 'Is west of west', path: ['east'] }),
    response: z.object({
      places: z.array(
        z.object({
          name: z.string(),
          ...point,
          kind: z.enum(['capital', 'town', 'district']),
          population: z.int(),
        }),
      ),
      streets: z.array(
        z.object({ name: z.string(), major: z.boolean(), line: z.array(z.array(z.number())) }),
      ),
    }),
    handle: async ({ query }) => basemapOf({ db, towns: await townIndex() }, query),
  },
];

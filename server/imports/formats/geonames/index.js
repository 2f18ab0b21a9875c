// GeoNames: towns for the geocoder, beyond those that are built in.
import { Readable } from 'node:stream';
import { readGeoNames } from '../../../places/geonames.js';
import { UsageError } from '../../../usageError.js';

async function* read(file) {
  if (file.container !== 'text') throw new UsageError('This is not a GeoNames file.');
  for await (const row of readGeoNames(Readable.from(file.text()))) {
    yield row.problem ? { at: `line ${row.line}`, fault: row.problem } : { place: row };
  }
}

export const geonames = {
  title: 'a GeoNames table of places, for search only',
  recognises: ({ head }) => /^\d+(\t[^\t\n]*){18}\n/.test(head),
  source: {
    id: 'geonames',
    name: 'GeoNames',
    credit: 'GeoNames',
    url: 'https://www.geonames.org',
    licence: 'CC BY 4.0',
  },
  read,
};

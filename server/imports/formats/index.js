// The registry of formats. A format is:
//
//   title          one line for --help
//   source         {id, kind, name, credit, url?, licence?}, or `takesMapping` where a mapping says it
//   recognises     optional: whether a file's start looks like this format. The first that does wins
//   read(file, source, mapping)   an async generator. It may fill in `source`, such as its `date`,
//                  before its first row. It throws a UsageError for a fault of the whole file
//
// It yields these, where `at` says where the row is in the file:
//
//   {at, ref, lat, lng, name?, address?, town?, zoneCode?, hasEvCharging?, date?, details, readPrice?}
//                          a car park. `readPrice(localCurrency)` gives nothing, `{doubt, text?}`
//                          or `{tariff, currency?, provider?}`
//   {at, ref, leftOut}     a car park that the public cannot use, and why
//   {at, ref?, fault}      a row that cannot be read
//   {at, note}             something for the report
//   {place}                a row for the geocoder
import { bnls } from './bnls/index.js';
import { csv } from './csv/index.js';
import { datex2 } from './datex2/index.js';
import { geojson } from './geojson/index.js';
import { geonames } from './geonames/index.js';
import { osm } from './osm/index.js';
import { sbb } from './sbb/index.js';

export const FORMATS = { osm, bnls, sbb, datex2, geonames, csv, geojson };

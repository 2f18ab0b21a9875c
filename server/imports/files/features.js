// Streams the features of GeoJSON.
import { UsageError } from '../../usageError.js';
import { readJsonList } from './json.js';

const IN_DEGREES = /(CRS84|4326|4258)$/;

function checkCrs({ crs }) {
  const name = crs?.properties?.name;
  if (!name || IN_DEGREES.test(name)) return;
  throw new UsageError(
    `The coordinates are projected (${name}), not longitude and latitude. Export the file in WGS 84 (EPSG:4326).`,
  );
}

/** Yields `{at, id, properties, geometry}`. The collection's other members are put into `outer`. */
export async function* readFeatures(file, outer = {}) {
  let count = 0;
  for await (const feature of readJsonList(file, ['features'], outer)) {
    if (count++ === 0) checkCrs(outer);
    const { id, properties, geometry } = feature ?? {};
    yield { at: `feature ${count}`, id, properties: properties ?? {}, geometry };
  }
  checkCrs(outer);
}

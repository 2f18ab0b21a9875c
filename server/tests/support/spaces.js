import { gridOf } from '@kerbwise/rules/availability';
import sharp from 'sharp';

/** A driveway in Berlin for one car at 1.50 an hour, always open. */
export const spaceFields = (fields) => ({
  title: 'Driveway by the park',
  address: 'Gartenstraße 5, Berlin',
  lat: 52.5301,
  lng: 13.3925,
  type: 'permanent',
  capacity: 1,
  ratePerHourMinor: 150,
  hasEvCharging: false,
  availability: gridOf(() => true),
  ...fields,
});

async function offerIdOf(server, host, space) {
  if (server.db) {
    const own = "SELECT id FROM offers WHERE provider_id = 'private' AND ref = $1";
    return (await server.db.one(own, [space.id])).id;
  }
  return (await host.ok.get(`/locations/${space.locationId}`)).offers[0].id;
}

/**
 * Lists, submits and approves a space, and gives `{host, operator, space, offerId}`. `host` and
 * `operator` are new users unless given; `isGreen` is the operator's mark; the rest are its fields.
 */
export async function liveSpace(server, { host, operator, isGreen, ...fields } = {}) {
  host ??= await server.newUser('Host');
  operator ??= await server.newOperator();
  const { id } = await host.ok.post('/spaces', spaceFields(fields));
  await host.ok.post(`/spaces/${id}/submit`);
  await operator.ok.post(`/operator/spaces/${id}/approve`, { isGreen });
  const space = await host.ok.get(`/spaces/${id}`);
  return { host, operator, space, offerId: await offerIdOf(server, host, space) };
}

/** A stand-in for a photo, drawn here: sky over asphalt with two white lines. A sharp pipeline. */
export function drawnPicture(width, height) {
  const side = 120;
  const pixels = Buffer.alloc(side * side * 3);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const onLine = Math.abs(Math.abs(x - side / 2) - y * 0.4) < 1.5;
      const ground = onLine ? [240, 240, 240] : [84, 88, 96];
      pixels.set(y < 45 ? [150 + y, 190 + y, 240] : ground, (y * side + x) * 3);
    }
  }
  const raw = { width: side, height: side, channels: 3 };
  return sharp(pixels, { raw }).resize(width, height, { fit: 'fill' });
}

/** The body of `POST /photos`. It calls every file a JPEG. */
export function photoForm(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

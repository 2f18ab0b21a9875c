import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { drawnPicture, liveSpace, photoForm, spaceFields } from '../support/spaces.js';

const server = await startTestServer();
after(server.close);
beforeEach(() => server.setClock('2027-01-11T08:00:00Z'));
const jpeg = await drawnPicture(64, 48).jpeg().toBuffer();

const upload = (host, bytes = jpeg) => host.ok.post('/photos', photoForm(bytes));
const unused = async (host) => (await host.ok.get('/photos')).map(({ id }) => id);

test('a photo is turned upright, made smaller and loses its position', async () => {
  const taken = await drawnPicture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'PhoneMaker' }, IFD3: { GPSLatitude: '52/1 31/1 48/1' } })
    .jpeg()
    .toBuffer();
  assert.ok(taken.includes('PhoneMaker'));
  const links = await upload(await server.newUser(), taken);
  for (const [size, sides] of Object.entries({ large: [1200, 1600], small: [360, 480] })) {
    const { body, headers } = await server.api.get(links[size]);
    const { width, height, format, exif, xmp, orientation } = await sharp(body).metadata();
    assert.deepEqual([width, height, format], [...sides, 'jpeg']);
    assert.deepEqual([exif, xmp, orientation], [undefined, undefined, undefined]);
    assert.match(headers.get('cache-control'), /^private, max-age=\d+/);
  }
});

test('content decides, whatever the name and stated type', async () => {
  const host = await server.newUser();
  const good = [
    drawnPicture(64, 48).png(),
    drawnPicture(64, 48).webp(),
    drawnPicture(64, 48).toColourspace('cmyk').jpeg({ progressive: true }),
    drawnPicture(64, 48).ensureAlpha(0.5).toColourspace('rgb16').png(),
    drawnPicture(4000, 1).png(),
  ];
  for (const picture of good) await upload(host, await picture.toBuffer());

  const whole = await drawnPicture(800, 600).jpeg().toBuffer();
  const bad = [
    '',
    'just text',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    await drawnPicture(64, 48).tiff().toBuffer(),
    whole.subarray(0, whole.length / 2),
  ];
  for (const bytes of bad) {
    assertRefused(await host.post('/photos', photoForm(bytes)), 422, 'not_a_photo');
  }
  assert.equal((await unused(host)).length, good.length);
});

test('10 MB and 50 megapixels fit, and more is refused', async () => {
  const host = await server.newUser();
  const padded = (bytes) => Buffer.concat([jpeg], bytes);
  await upload(host, padded(10 * 2 ** 20));
  const heavy = await host.post('/photos', photoForm(padded(10 * 2 ** 20 + 1)));
  assertRefused(heavy, 413, 'photo_too_large');

  const blank = (height) =>
    sharp({ create: { width: 10_000, height, channels: 3, background: 'grey' } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
  await upload(host, await blank(5000));
  assertRefused(await host.post('/photos', photoForm(await blank(5001))), 422, 'too_many_pixels');
});

test('a request that is not one file in the field is refused', async () => {
  const host = await server.newUser();
  const two = photoForm(jpeg);
  two.append('photo', new Blob([jpeg]), 'second.jpg');
  const cutOff = [
    '--x\r\nContent-Disposition: form-da',
    { 'content-type': 'multipart/form-data; boundary=x' },
  ];
  for (const call of [[{}], [new FormData()], [two], [jpeg], cutOff]) {
    assertRefused(await host.post('/photos', ...call), 422, 'invalid_input');
  }
});

test('one account cannot keep more than 12 uploads open, and dropped ones free their turn', async () => {
  const host = await server.newUser();
  const headers = {
    authorization: `Bearer ${host.token}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const unfinished = Array.from({ length: 13 }, () =>
    request(`${server.url}/api/photos`, { method: 'POST', headers }).on('error', () => {}),
  );
  for (const one of unfinished) one.write('--x\r\n');
  const [refused] = await Promise.any(unfinished.map((one) => once(one, 'response')));
  assert.equal(refused.statusCode, 429);
  await upload(await server.newUser());

  for (const one of unfinished) one.destroy();
  let status = 429;
  for (let tries = 0; status === 429 && tries < 200; tries++) {
    ({ status } = await host.post('/photos', photoForm(jpeg)));
  }
  assert.equal(status, 201);
});

test('a photo is served only by its own, current link', async (t) => {
  const host = await server.newUser();
  const [one, other] = [await upload(host), await upload(host)];
  const forged = [
    `/photos/${one.id}/large`,
    one.large.replace(one.id, other.id),
    one.large.replace('until=', 'until=1'),
    one.large.replace('large', 'owner_id'),
    `${one.large}é`,
  ];
  for (const path of forged) assertRefused(await host.get(path), 404, 'not_found');
  const later = Date.now() + 12 * 3_600_000;
  t.mock.method(Date, 'now', () => later);
  assertRefused(await server.api.get(one.large), 404, 'not_found');
});

test('drivers get links once the operator has seen the photos, in the order given', async () => {
  const { host, operator, space } = await liveSpace(server);
  const driver = await server.newUser();
  const photos = [(await upload(host)).id, (await upload(host)).id].reverse();
  const path = `/spaces/${space.id}`;
  assert.equal((await host.ok.patch(path, { photos })).status, 'review');
  assertRefused(await driver.get(`${path}/listing`), 404, 'not_found');
  await operator.ok.post(`/operator${path}/approve`);
  const { photoLinks } = await driver.ok.get(`${path}/listing`);
  assert.deepEqual(
    photoLinks.map(({ id }) => id),
    photos,
  );

  const statuses = () =>
    Promise.all(photoLinks.map(async ({ small }) => (await server.api.get(small)).status));
  await host.ok.patch(path, { photos: photos.slice(1) });
  assert.deepEqual(await statuses(), [404, 200]);
  await host.ok.delete(path);
  assert.deepEqual(await statuses(), [404, 404]);
});

test("a host cannot attach another's photo, or one that another space uses", async () => {
  const [owner, thief] = [await server.newUser(), await server.newUser()];
  const fields = spaceFields({ photos: [(await upload(owner)).id] });
  assertRefused(await thief.post('/spaces', fields), 422, 'unknown_photo');
  assert.deepEqual([await thief.ok.get('/spaces'), await unused(thief)], [[], []]);
  await owner.ok.post('/spaces', fields);
  assertRefused(await owner.post('/spaces', fields), 422, 'unknown_photo');
});

test('unused uploads are bounded and swept, and used ones stay', async () => {
  const host = await server.newUser();
  const used = await upload(host);
  await host.ok.post('/spaces', spaceFields({ photos: [used.id] }));
  const ids = [];
  while (ids.length < 32) ids.unshift((await upload(host)).id);
  assert.deepEqual(await unused(host), ids.slice(0, 30));
  await server.setClock('2027-01-25T08:00:01Z');
  assert.deepEqual(await unused(host), []);
  assert.equal((await server.api.get(used.large)).status, 200);
});

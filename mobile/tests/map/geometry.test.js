import { distanceM } from '@kerbwise/rules/geo';
import fc from 'fast-check';
import { overlap } from '../../utils/map/crowding';
import { readDuration } from '../../utils/map/duration';
import { MOST_CHARACTERS, remember } from '../../utils/map/knownPlaces';
import { boxOfPin, foldClusters, spreadPins } from '../../utils/map/pinLayout';
import { areaOf, boxOf, project, unproject, viewOf, zoomOfSpan } from '../../utils/map/view';
import { BERLIN, locationOf, offerOf } from './fixtures';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 150 });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const camera = (zoom) => fc.record({ lat: between(27, 72), lng: between(-55, 45), zoom });
const PHONE = { width: 390, height: 560 };

test('projecting and back is exact, and a view’s span gives back its zoom', () => {
  holds(camera(between(3, 19)), (focus) => {
    const { lat, lng } = unproject(project(focus, focus.zoom), focus.zoom);
    expect(distanceM(focus, { lat, lng })).toBeLessThan(0.01);
    const { west, east } = viewOf(focus, PHONE);
    expect(zoomOfSpan(east - west, PHONE.width)).toBeCloseTo(focus.zoom, 5);
  });
});

test('the area and the box that are asked for hold the whole view', () => {
  holds(camera(between(13.5, 19)), (focus) => {
    const view = viewOf(focus, PHONE);
    const [area, box] = [areaOf(view), boxOf(view)];
    for (const lat of [view.south, view.north]) {
      for (const lng of [view.west, view.east]) {
        expect(distanceM(area, { lat, lng })).toBeLessThanOrEqual(area.radius);
        expect(box.south <= lat && lat <= box.north && box.west <= lng && lng <= box.east).toBe(
          true,
        );
      }
    }
  });
  expect(areaOf(viewOf({ ...BERLIN, zoom: 10 }, PHONE))).toBeNull();
});

const nearBerlin = { lat: between(52.515, 52.525), lng: between(13.4, 13.41) };

test('pins never touch, and the most important keeps its bubble', () => {
  const pin = fc.record({
    ...nearBerlin,
    shape: fc.constantFrom('bubble', 'quiet'),
    text: fc.constantFrom('€4.00', 'HUF 12,350'),
    glyphs: fc.subarray(['leaf', 'flash']),
  });
  holds(
    fc.array(pin, { minLength: 1, maxLength: 60, size: 'max' }),
    between(13, 18),
    (list, zoom) => {
      const wanted = list.map((one, id) => ({ ...one, id }));
      const placed = spreadPins(wanted, zoom);
      const boxes = placed.map((one) => boxOfPin(one, zoom));
      expect(boxes.some((box, i) => boxes.slice(0, i).some((other) => overlap(box, other)))).toBe(
        false,
      );
      expect(placed[0]).toEqual(wanted.find(({ shape }) => shape === 'bubble') ?? wanted[0]);
    },
  );
});

test('folding clusters loses no count', () => {
  const total = (clusters) => clusters.reduce((sum, { count }) => sum + count, 0);
  const cluster = fc.record({ ...nearBerlin, count: fc.integer({ min: 1, max: 9999 }) });
  holds(fc.array(cluster), between(10, 16), (clusters, zoom) => {
    expect(total(foldClusters(clusters, zoom))).toBe(total(clusters));
  });
});

const placeAt = (id, point) => ({
  location: locationOf(id, point),
  offers: ['Alpha', 'Beta', 'Gamma'].map((providerName) => offerOf(id, { providerName })),
  seenAt: 0,
});

test('panning over 30 cities keeps the latest ones, within the bound', () => {
  let known = [];
  for (let city = 0; city < 30; city++) {
    const area = { lat: 40 + city / 2, lng: 10, radius: 2000 };
    const places = Array.from({ length: 500 }, (_, i) =>
      placeAt(`${city}/${i}`, { lat: area.lat + i / 1e5, lng: 10 }),
    );
    known = remember(known, area, places, false);
    expect(JSON.stringify(known).length).toBeLessThanOrEqual(MOST_CHARACTERS);
  }
  expect(known.map(({ location }) => location.id)).toEqual(
    expect.arrayContaining(['29/0', '28/0']),
  );
});

test('a place that an area no longer lists is forgotten, unless the answer stopped short of it', () => {
  const area = { ...BERLIN, radius: 1000 };
  const [near, far] = [placeAt('near', BERLIN), placeAt('far', { lat: 52.525 })];
  expect(remember([far], area, [near], false)).toEqual([near]);
  expect(remember([far], area, [near], true)).toEqual([near, far]);
});

test.each([
  ['1', '30', 90],
  ['', '200', 200],
  ['1,5', '', 90],
  [' 744 ', '0', 44_640],
  ['744', '1', null],
  ['0', '0', null],
  ['-1', '90', null],
  ['1e2', '', null],
])('%p hours and %p minutes are %p', (hours, minutes, expected) => {
  expect(readDuration({ hours, minutes })).toBe(expected);
});

import { createRoom } from './crowding';
import { PIN, pinSize } from './pinLook';
import { project } from './view';

// More markers than this slow a phone's map, and tell a driver nothing more.
const MOST = { bubble: 40, dot: 20, quiet: 20 };
const GAP = 4;
const SMALL_TARGET = 28;
const CLUSTER_REACH = 58;

/** The room that a pin takes on the screen. */
export function boxOfPin(pin, zoom) {
  const { x, y } = project(pin, zoom);
  if (pin.shape === 'cluster') return { x, y, ...pinSize(pin) };
  if (pin.shape !== 'bubble') return { x, y, width: SMALL_TARGET, height: SMALL_TARGET };
  const height = PIN.bubble + PIN.tail;
  return { x, y: y - height / 2, width: pinSize(pin).width + GAP, height: height + GAP };
}

/**
 * Leaves out and shrinks pins until none touches another. `pins` come most important first. A bubble
 * with no room becomes a dot, and a pin with no room for that waits for a closer zoom.
 */
export function spreadPins(pins, zoom) {
  const claim = createRoom();
  const counts = { bubble: 0, dot: 0, quiet: 0 };
  const placed = new Map();
  function place(pin) {
    if (placed.has(pin.id) || counts[pin.shape] >= MOST[pin.shape]) return;
    if (!claim(boxOfPin(pin, zoom))) return;
    counts[pin.shape]++;
    placed.set(pin.id, pin);
  }
  const bubbles = pins.filter(({ shape }) => shape === 'bubble');
  bubbles.forEach(place);
  for (const pin of bubbles) {
    if (counts.dot < MOST.dot) place({ ...pin, shape: 'dot', text: '', glyphs: [] });
  }
  pins.filter(({ shape }) => shape === 'quiet').forEach(place);
  return [...placed.values()];
}

/** Folds each cluster into a larger one that it would touch. No count is lost. */
export function foldClusters(clusters, zoom) {
  const folded = [];
  for (const cluster of [...clusters].sort((a, b) => b.count - a.count)) {
    const { x, y } = project(cluster, zoom);
    const near = folded.find((other) => Math.hypot(other.x - x, other.y - y) < CLUSTER_REACH);
    if (near) near.count += cluster.count;
    else folded.push({ lat: cluster.lat, lng: cluster.lng, count: cluster.count, x, y });
  }
  return folded.map(({ lat, lng, count }) => ({ lat, lng, count }));
}

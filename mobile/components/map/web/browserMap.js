import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { viewOf } from '../../../utils/map/view';
import { colors, mapColors } from '../../../utils/theme';
import { createGround } from './ground';
import './map.css';
import { createMarks } from './marks';
import { createPinLayer } from './pinLayer';

const OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  minZoom: 3,
  maxZoom: 19,
  zoomSnap: 0.5,
  maxBounds: [
    [-85, -180],
    [85, 180],
  ],
  maxBoundsViscosity: 1,
  trackResize: false,
};

const PALETTE = {
  brand: colors.brand,
  rim: colors.lilac,
  white: colors.white,
  red: colors.red,
  text: colors.text,
  faint: colors.secondary,
  ...mapColors,
};

/** A Leaflet map in `element`, behind the few calls that `MapCanvas` makes. */
export function createBrowserMap(element, { onRest, onPinPress }) {
  for (const [name, color] of Object.entries(PALETTE)) {
    element.style.setProperty(`--${name}`, color);
  }
  const map = L.map(element, OPTIONS);
  L.control.scale({ imperial: false, maxWidth: 72, updateWhenIdle: true }).addTo(map);
  const ground = createGround(map);
  let covered = { top: 0, bottom: 0 };
  let placed = false;
  const drawPins = createPinLayer(map, onPinPress, () => covered);

  // From Leaflet's centre to the centre of what no bar covers.
  const shift = (point, zoom, sign) =>
    map.unproject(
      map.project(point, zoom).add([0, (sign * (covered.top - covered.bottom)) / 2]),
      zoom,
    );

  function report() {
    const { x: width, y } = map.getSize();
    const height = y - covered.top - covered.bottom;
    if (!placed || width === 0 || height <= 0) return;
    const zoom = map.getZoom();
    onRest(viewOf({ ...shift(map.getCenter(), zoom, 1), zoom }, { width, height }));
  }
  map.on('moveend', report);

  // A hidden screen has no size, and the map keeps its last one until it is shown again.
  const resizes = new ResizeObserver(() => element.clientWidth > 0 && map.invalidateSize());
  resizes.observe(element);

  return {
    ...createMarks(map),
    showPins(pins) {
      drawPins(pins);
      ground.giveWayTo(pins);
    },
    showTiles: ground.showTiles,
    showBasemap: ground.showBasemap,
    setCovered(top, bottom) {
      covered = { top, bottom };
      element.style.setProperty('--covered-bottom', `${bottom}px`);
      report();
    },
    moveTo({ lat, lng, zoom }) {
      // A hidden map would never finish an animation.
      const options = element.clientWidth > 0 ? {} : { animate: false };
      placed = true;
      map.setView(shift([lat, lng], zoom, -1), zoom, options);
    },
    remove() {
      resizes.disconnect();
      ground.stop();
      map.remove();
    },
  };
}

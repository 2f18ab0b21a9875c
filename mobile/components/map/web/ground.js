import L from 'leaflet';
import { colors, mapColors } from '../../../utils/theme';
import { createNames } from './names';

// Closer than this, the outlines are so coarse that they put harbour towns in the sea.
const OUTLINES_UP_TO_ZOOM = 8;
const LAND = { fillColor: mapColors.ground, fillOpacity: 1, color: mapColors.edge, weight: 1 };
const GRID_TILE = 256;

/** A faint grid that moves with the map, so that a drag shows where there is nothing else. */
const Grid = L.GridLayer.extend({ createTile: () => L.DomUtil.create('div', 'kw-grid') });

/** What lies under the pins: the deployer's tiles, or else outlines, streets and names. */
export function createGround(map) {
  map.createPane('ground').style.zIndex = 250;
  const drawn = { renderer: L.canvas({ pane: 'ground', padding: 0.3 }), interactive: false };
  const grid = new Grid({ tileSize: GRID_TILE });
  const land = L.layerGroup();
  const names = createNames(map);
  const streets = [
    { major: false, color: mapColors.edge, casing: 1.5 },
    { major: true, color: mapColors.edge, casing: 1.5 },
    { major: false, color: colors.white, casing: 0 },
    { major: true, color: colors.white, casing: 0 },
  ].map((kind) => ({ ...kind, line: L.polyline([], { ...drawn, color: kind.color }).addTo(map) }));
  let tiles = null;
  let basemap = null;
  let outlines = null;
  let stopped = false;

  const toggle = (layer, on) => (on ? layer.addTo(map) : layer.remove());

  async function loadOutlines() {
    try {
      const { COUNTRY_SHAPES } = await import('./outlines');
      if (stopped) return;
      for (const shape of COUNTRY_SHAPES) L.polygon(shape, { ...drawn, ...LAND }).addTo(land);
      fitZoom();
    } catch {
      // Offline. The plain ground stays, and the next zoom tries again.
      outlines = null;
    }
  }

  function fitZoom() {
    const zoom = map.getZoom();
    if (zoom === undefined) return;
    const far = !tiles && zoom <= OUTLINES_UP_TO_ZOOM;
    if (far) outlines ??= loadOutlines();
    const outlined = far && land.getLayers().length > 0;
    map.getContainer().classList.toggle('kw-sea', outlined);
    toggle(land, outlined);
    toggle(grid, !tiles && !outlined);
    for (const { line, major, casing } of streets) {
      line.setStyle({ weight: (major ? 5 : 2.5) * 1.6 ** (zoom - 15) + casing });
    }
    names.show(basemap);
  }

  map.on('zoomend', fitZoom);
  return {
    giveWayTo: names.giveWayTo,
    showTiles(url) {
      tiles?.remove();
      tiles = url ? L.tileLayer(url, { maxZoom: 19 }).addTo(map) : null;
      fitZoom();
    },
    showBasemap(next) {
      basemap = next;
      for (const { line, major } of streets) {
        const ofKind = (basemap?.streets ?? []).filter((street) => street.major === major);
        line.setLatLngs(ofKind.map((street) => street.line.map(([lng, lat]) => [lat, lng])));
      }
      names.show(basemap);
    },
    stop() {
      stopped = true;
    },
  };
}

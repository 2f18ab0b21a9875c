import { METRES_PER_DEGREE } from '@kerbwise/rules/geo';
import L from 'leaflet';
import { WALK_METRES_PER_MINUTE } from '../../../utils/map/walking';
import { colors } from '../../../utils/theme';
import { element, ornament } from './elements';

const RING_MINUTES = [5, 10];
const RINGS_FROM_ZOOM = 14;
const RING = {
  color: colors.brand,
  opacity: 0.3,
  weight: 1,
  dashArray: '4 5',
  fillOpacity: 0.025,
  interactive: false,
};

/** Where the driver is, and where they are going with how far one walks from there. */
export function createMarks(map) {
  const position = L.layerGroup().addTo(map);
  const destination = L.layerGroup().addTo(map);
  const rings = L.layerGroup();
  map.on('zoomend', () => (map.getZoom() >= RINGS_FROM_ZOOM ? rings.addTo(map) : rings.remove()));

  return {
    showPosition(point) {
      position.clearLayers();
      if (point) ornament(point, element('kw-position')).addTo(position);
    },
    showDestination(point, describeWalk) {
      destination.clearLayers();
      rings.clearLayers();
      if (!point) return;
      ornament(point, element('kw-destination')).addTo(destination);
      for (const minutes of RING_MINUTES) {
        const radius = minutes * WALK_METRES_PER_MINUTE;
        const north = [point.lat + radius / METRES_PER_DEGREE, point.lng];
        L.circle(point, { ...RING, radius }).addTo(rings);
        ornament(north, element('kw-name kw-walk', describeWalk(minutes))).addTo(rings);
      }
    },
  };
}

import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import L from 'leaflet';
import { PIN, PIN_TONES, lookOf, pinLevel, pinSize } from '../../../utils/map/pinLook';
import { element, iconOf } from './elements';

function bodyOf(pin) {
  const body = element('kw-pin-body');
  const { fill, ink } = PIN_TONES[pin.tone];
  const { width, height } = pinSize(pin);
  Object.assign(body.style, { background: fill, color: ink, height: `${height}px` });
  if (pin.shape !== 'bubble') body.style.width = `${width}px`;
  for (const name of pin.glyphs) {
    const glyph = element('kw-glyph');
    glyph.dataset.glyph = String.fromCodePoint(GLYPHS[name]);
    body.append(glyph);
  }
  body.append(pin.text);
  return body;
}

/** Gives a function that shows pins, touching only those that changed. Each is a real button. */
export function createPinLayer(map, onPress, getCovered) {
  const shown = new Map();

  function add(pin) {
    const button = document.createElement('button');
    const marker = L.marker(pin, { icon: iconOf(button), keyboard: false, autoPanOnFocus: false });
    marker.on('click', () => onPress(pin.id)).addTo(map);
    button.addEventListener('focus', () => {
      if (!button.matches(':focus-visible')) return;
      const { top, bottom } = getCovered();
      map.panInside(marker.getLatLng(), {
        paddingTopLeft: [PIN.touch, top + PIN.touch],
        paddingBottomRight: [PIN.touch, bottom],
      });
    });
    const entry = { marker, button };
    shown.set(pin.id, entry);
    return entry;
  }

  function update(entry, pin) {
    const { marker, button } = entry;
    if (!marker.getLatLng().equals(pin)) marker.setLatLng(pin);
    button.setAttribute('aria-label', pin.label);
    const look = lookOf(pin);
    if (entry.look === look) return;
    entry.look = look;
    button.className = `kw-pin kw-${pin.shape}`;
    button.dataset.tone = pin.tone;
    button.replaceChildren(bodyOf(pin));
    marker.setZIndexOffset(pinLevel(pin) * 1000);
  }

  return function showPins(pins) {
    const wanted = new Set(pins.map((pin) => pin.id));
    for (const [id, { marker }] of shown) {
      if (wanted.has(id)) continue;
      marker.remove();
      shown.delete(id);
    }
    for (const pin of pins) update(shown.get(pin.id) ?? add(pin), pin);
  };
}

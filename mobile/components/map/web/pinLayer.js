import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { PIN, PIN_TONES, lookOf, pinLevel, pinSize } from '../../../utils/map/pinLook';
import { element } from './elements';

function dress(button, pin) {
  const body = button.firstChild;
  const { fill, ink } = PIN_TONES[pin.tone];
  const { width, height } = pinSize(pin);
  button.className = `kw-pin kw-${pin.shape}`;
  button.dataset.tone = pin.tone;
  button.style.zIndex = pinLevel(pin);
  body.style.cssText = `background:${fill};color:${ink};height:${height}px`;
  if (pin.shape !== 'bubble') body.style.width = `${width}px`;
  body.dataset.glyphs = String.fromCodePoint(...pin.glyphs.map((name) => GLYPHS[name]));
  body.textContent = pin.text;
}

/**
 * Gives a function that shows pins, touching only those that changed. They are plain buttons in the
 * marker pane: a Leaflet marker is a compositing layer each, which takes several times as long.
 */
export function createPinLayer(map, onPress, getCovered) {
  const pane = map.getPane('markerPane');
  const shown = new Map();

  function place({ button }, { x, y }) {
    button.style.transform = `translate(${Math.round(x)}px, ${Math.round(y)}px)`;
  }

  map.on('zoom viewreset', () =>
    shown.forEach((entry) => place(entry, map.latLngToLayerPoint(entry.pin))),
  );
  map.on('zoomanim', ({ center, zoom }) => {
    const corner = map.project(center, zoom).subtract(map.getSize().divideBy(2));
    for (const entry of shown.values()) {
      place(entry, map.containerPointToLayerPoint(map.project(entry.pin, zoom).subtract(corner)));
    }
  });

  function create() {
    const button = document.createElement('button');
    const entry = { button };
    button.append(element('kw-pin-body'));
    // A drag that began on a pin ends in a click. A key's click has no `detail`.
    button.onclick = ({ detail }) =>
      (detail === 0 || !map.dragging.moved()) && onPress(entry.pin.id);
    button.onfocus = () => {
      if (!button.matches(':focus-visible')) return;
      const { top, bottom } = getCovered();
      map.panInside(entry.pin, {
        paddingTopLeft: [PIN.touch, top],
        paddingBottomRight: [PIN.touch, bottom],
      });
    };
    pane.append(button);
    return entry;
  }

  function update(entry, pin) {
    const { button, pin: last } = entry;
    entry.pin = pin;
    if (last?.lat !== pin.lat || last.lng !== pin.lng) place(entry, map.latLngToLayerPoint(pin));
    if (last?.label !== pin.label) button.setAttribute('aria-label', pin.label);
    if (!last || lookOf(last) !== lookOf(pin)) dress(button, pin);
  }

  return function showPins(pins) {
    const wanted = new Set(pins.map((pin) => pin.id));
    for (const [id, { button }] of shown) {
      if (wanted.has(id)) continue;
      button.remove();
      shown.delete(id);
    }
    for (const pin of pins) {
      if (!shown.has(pin.id)) shown.set(pin.id, create());
      update(shown.get(pin.id), pin);
    }
  };
}

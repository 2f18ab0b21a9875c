import L from 'leaflet';

/** Text goes in as text: Leaflet would read a string as markup. */
export function element(className, text = '') {
  const node = document.createElement('span');
  node.className = className;
  node.textContent = text;
  return node;
}

/** Something drawn at a point that takes neither taps nor focus, and is not read out. */
export function ornament(point, node) {
  node.setAttribute('aria-hidden', 'true');
  const icon = L.divIcon({ html: node, className: '', iconSize: [0, 0] });
  return L.marker(point, { icon, interactive: false, keyboard: false, pane: 'shadowPane' });
}

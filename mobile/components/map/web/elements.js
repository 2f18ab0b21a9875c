import L from 'leaflet';

/** Text goes in as text: Leaflet would read a string as markup. */
export function element(className, text = '') {
  const node = document.createElement('span');
  node.className = className;
  node.textContent = text;
  return node;
}

export const iconOf = (node, options) =>
  L.divIcon({ html: node, className: '', iconSize: [0, 0], ...options });

/** Something drawn at a point that takes neither taps nor focus, and is not read out. */
export function ornament(point, node, pane = 'shadowPane') {
  node.setAttribute('aria-hidden', 'true');
  return L.marker(point, { icon: iconOf(node), interactive: false, keyboard: false, pane });
}

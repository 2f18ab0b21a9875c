const CELL = 64;

export const overlap = (a, b) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

// Cells 256 apart share a number, which costs only a comparison.
function cellsOf({ x, y, width, height }) {
  const cells = [];
  for (let i = Math.floor((x - width / 2) / CELL); i * CELL <= x + width / 2; i++) {
    for (let j = Math.floor((y - height / 2) / CELL); j * CELL <= y + height / 2; j++) {
      cells.push((i & 255) * 256 + (j & 255));
    }
  }
  return cells;
}

/**
 * Hands out room on the screen, first come first served. The function that this returns takes a
 * box `{x, y, width, height}` around its centre, and says whether the box was free.
 */
export function createRoom() {
  const taken = new Map();
  return function claim(box) {
    const cells = cellsOf(box);
    if (cells.some((cell) => taken.get(cell)?.some((other) => overlap(box, other)))) return false;
    for (const cell of cells) taken.set(cell, [...(taken.get(cell) ?? []), box]);
    return true;
  };
}

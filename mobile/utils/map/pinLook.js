// A pin is `{id, lat, lng, shape, tone, text, glyphs, label}`. Its shape is a `bubble` with a price,
// a `dot` for a price that has no room, a `quiet` mark for a car park without one, or a `cluster`.
import { colors } from '../theme';

export const PIN_TONES = {
  cheapest: { fill: colors.amber, ink: colors.text },
  green: { fill: colors.green, ink: colors.white },
  private: { fill: colors.brand, ink: colors.white },
  plain: { fill: colors.white, ink: colors.text },
  quiet: { fill: colors.white, ink: colors.secondary },
  offline: { fill: colors.offline, ink: colors.white },
  cluster: { fill: colors.brand, ink: colors.white },
};

export const PIN = { touch: 44, bubble: 30, tail: 6, padding: 8, text: 13, glyph: 14, rim: 2 };
const DIAMETERS = { dot: 14, quiet: 20 };
const WIDEST_LETTER = 8;

/** The size of what is drawn, without its tail or the rest of its touch target. */
export function pinSize({ shape, text, glyphs }) {
  if (shape === 'bubble') {
    const content = text.length * WIDEST_LETTER + glyphs.length * (PIN.glyph + 2);
    return { width: content + 2 * (PIN.padding + PIN.rim), height: PIN.bubble };
  }
  const diameter = DIAMETERS[shape] ?? 30 + text.length * 5;
  return { width: diameter, height: diameter };
}

/** Equal for two pins that are drawn alike. */
export const lookOf = ({ shape, tone, text, glyphs }) => [shape, tone, text, ...glyphs].join('|');

/** Bubbles lie over dots, and the cheapest over all. */
export const pinLevel = ({ shape, tone }) =>
  shape === 'bubble' ? (tone === 'cheapest' ? 3 : 2) : 1;

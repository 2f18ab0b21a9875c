import { divideHalfUp } from './money.js';

/** The CO₂ figure of a Green stay in whole grams: a flat amount for each hour really parked. */
export function co2Grams(seconds, gramsPerHour) {
  return divideHalfUp(Math.round(seconds * 1000) * gramsPerHour, 3_600_000);
}

export const gramsToKg = (grams) => grams / 1000;

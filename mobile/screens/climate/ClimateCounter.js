export function ClimateCounter() {
  return null;
}

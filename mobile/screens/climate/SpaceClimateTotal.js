export function SpaceClimateTotal() {
  return null;
}

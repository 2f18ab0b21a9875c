export function SpaceInfoSection() {
  return null;
}

export function GreenBadge() {
  return null;
}

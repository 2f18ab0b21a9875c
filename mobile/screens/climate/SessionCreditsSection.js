export function SessionCreditsSection() {
  return null;
}

export function Co2Note() {
  return null;
}

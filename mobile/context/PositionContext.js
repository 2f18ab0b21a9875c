export function PositionProvider({ children }) {
  return children;
}

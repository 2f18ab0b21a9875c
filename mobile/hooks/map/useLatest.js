import { useState } from 'react';

/** The value, or while it is undefined the last one that was not. */
export function useLatest(value) {
  const [latest, setLatest] = useState(value);
  if (value !== undefined && value !== latest) setLatest(value);
  return value ?? latest;
}

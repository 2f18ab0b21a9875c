import { useState } from 'react';
import { useOpenSessions, useRecentSessions } from './useSessions';
import { useQueuedStops } from './useStops';

/** Which cars are parked now, and the one to offer first: the last used that is free. */
export function useLikelyVehicle(vehicles) {
  const stops = useQueuedStops() ?? [];
  const open = useOpenSessions().data ?? [];
  const lastUsedId = useRecentSessions().data?.items[0]?.vehicleId;
  const parkedIds = open
    .filter(({ id, state }) => state === 'active' && !stops.some((stop) => stop.sessionId === id))
    .map(({ vehicleId }) => vehicleId);
  const free = vehicles.filter(({ id }) => !parkedIds.includes(id));
  const likelyId = (free.find(({ id }) => id === lastUsedId) ?? free[0] ?? vehicles[0])?.id;
  // A guess stands while that car exists, so that the plate never changes as the driver checks it.
  const [guessId, setGuessId] = useState(likelyId);
  if (guessId !== likelyId && !vehicles.some(({ id }) => id === guessId)) setGuessId(likelyId);
  return { parkedIds, guessId };
}

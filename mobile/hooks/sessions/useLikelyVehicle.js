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
  // Guessed once, so that the plate never changes while the driver is checking it.
  const [guessId] = useState(
    (free.find(({ id }) => id === lastUsedId) ?? free[0] ?? vehicles[0])?.id,
  );
  return { parkedIds, guessId };
}

import { stopEndMs } from '@kerbwise/rules/session';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { stopSession } from '../../api/sessions';
import { queueStop, readStops, sendStops } from '../../api/stopQueue';
import { serverNow } from '../../utils/clock';
import { keys, rememberSession } from './sessionCache';

/** The Stops that wait on the phone, or undefined until they have been read. */
export const useQueuedStops = () => useQuery({ queryKey: keys.stops, queryFn: readStops }).data;

function createStopActions(queryClient) {
  const showQueue = () => queryClient.invalidateQueries({ queryKey: keys.stops });
  const onDelivered = (session) => session && rememberSession(queryClient, session);

  /** Throws if a Stop is still waiting afterwards. */
  const flush = () => sendStops(onDelivered).finally(showQueue);

  /** Says whether the server has the Stop yet. Throws only if it could neither be kept nor sent. */
  async function stop(session) {
    const tappedMs = serverNow();
    const endedAt = new Date(stopEndMs(session, tappedMs, tappedMs)).toISOString();
    try {
      await queueStop({ sessionId: session.id, endedAt });
    } catch {
      await onDelivered(await stopSession(session.id, endedAt));
      return true;
    }
    await showQueue();
    await flush().catch(() => {});
    return !(await readStops()).some(({ sessionId }) => sessionId === session.id);
  }

  return { stop, flush };
}

export function useStopActions() {
  const queryClient = useQueryClient();
  return useMemo(() => createStopActions(queryClient), [queryClient]);
}

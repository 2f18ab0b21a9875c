import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { outcomeUnknown } from '../../api/client';
import { extendSession, getExtendQuote, getSession } from '../../api/sessions';
import { keys, rememberSession } from './sessionCache';

async function extendOrFindOut(id, plannedEnd) {
  try {
    return await extendSession(id, plannedEnd);
  } catch (error) {
    const session = outcomeUnknown(error) && (await getSession(id).catch(() => null));
    if (session && Date.parse(session.plannedEnd) === Date.parse(plannedEnd)) return session;
    throw error;
  }
}

/** The price of a session with a new end, and the mutation that moves the end there. */
export function useExtend(sessionId, endMs, enabled) {
  const queryClient = useQueryClient();
  const plannedEnd = new Date(endMs).toISOString();
  const quote = useQuery({
    queryKey: ['extend-quote', sessionId, plannedEnd],
    queryFn: () => getExtendQuote(sessionId, plannedEnd),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { quote: true },
  });
  const extension = useMutation({
    mutationFn: () => extendOrFindOut(sessionId, plannedEnd),
    onSuccess: (session) => rememberSession(queryClient, session),
    onError: () => void queryClient.invalidateQueries({ queryKey: keys.open }),
  });
  return { quote, extension };
}

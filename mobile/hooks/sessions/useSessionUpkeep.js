import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { serverNow } from '../../utils/clock';
import { phaseOf } from '../../utils/sessions/phase';
import { useOnline } from '../useOnline';
import { reloadAfterSession } from './sessionCache';
import { useReminders } from './useReminders';
import { useOpenSessions } from './useSessions';
import { useQueuedStops, useStopActions } from './useStops';

const RESEND_MS = 10_000;
const WATCH_MS = 30_000;
const WATCH_CLOSELY_MS = 2000;

/** Sends waiting Stops at once, on reconnecting, on coming to the front, and at an interval. */
function useStopDelivery() {
  const waiting = useQueuedStops()?.length > 0;
  const online = useOnline();
  const { flush } = useStopActions();
  useEffect(() => {
    if (!waiting) return;
    const attempt = () => flush().catch(() => {});
    attempt();
    const timer = setInterval(attempt, RESEND_MS);
    const unsubscribe = focusManager.subscribe(attempt);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [waiting, online, flush]);
}

function watchInterval({ state: { data = [] } }) {
  const aboutToChange = (session) =>
    ['confirming', 'over'].includes(phaseOf(session, serverNow() + WATCH_MS));
  return data.length > 0 && (data.some(aboutToChange) ? WATCH_CLOSELY_MS : WATCH_MS);
}

/** Notices a session that the server or a host has ended. */
function useSessionWatch() {
  const queryClient = useQueryClient();
  const sessions = useOpenSessions({ refetchInterval: watchInterval }).data;
  const before = useRef(sessions);
  useEffect(() => {
    const closed = before.current?.some(({ id }) => !sessions?.some((open) => open.id === id));
    before.current = sessions;
    if (closed) reloadAfterSession(queryClient);
  }, [sessions, queryClient]);
}

/** What must go on for as long as a driver is signed in, whichever screen shows. */
export function useSessionUpkeep() {
  useStopDelivery();
  useSessionWatch();
  useReminders();
}

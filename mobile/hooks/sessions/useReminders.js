import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useNotices } from '../../context/NoticeContext';
import { onClockJump } from '../../utils/clock';
import { notifier } from '../../utils/notifier';
import { syncReminders } from '../../utils/sessions/reminders';
import { useOpenTab } from '../useOpenTab';
import { useOpenSessions } from './useSessions';
import { useQueuedStops } from './useStops';

/** `blocked` is true where the phone withholds wanted reminders. It is asked once a car is parked. */
export function useReminderPermission() {
  const wanted = useAccount().user?.notifyPrefs.reminders !== false;
  const needed = useOpenSessions().data?.length > 0 && wanted;
  const { data: token } = useQuery({
    queryKey: ['notifier'],
    queryFn: notifier.register,
    enabled: needed,
  });
  return { wanted, token, blocked: needed && token === null };
}

/** Keeps one reminder for each open session, and opens the session when its reminder is tapped. */
export function useReminders() {
  const { t } = useTranslation('sessions');
  const { toast } = useNotices();
  const openTab = useOpenTab();
  const sessions = useOpenSessions().data;
  const stops = useQueuedStops();
  const { wanted, token } = useReminderPermission();

  const toRemind = useMemo(
    () =>
      stops && sessions?.filter(({ id }) => wanted && !stops.some((stop) => stop.sessionId === id)),
    [sessions, stops, wanted],
  );

  // A new language or a permission just given sets them again too.
  useEffect(() => {
    if (!toRemind) return;
    syncReminders(toRemind);
    return onClockJump(() => syncReminders(toRemind));
  }, [toRemind, token, t]);

  useEffect(() => {
    const onOpen = (sessionId) => openTab('Parking', { sessionId });
    const onShow = (sessionId, { title, body }) =>
      toast(`${title}. ${body}`, {
        actionLabel: t('reminder.open'),
        onAction: () => onOpen(sessionId),
      });
    return notifier.listen({ onOpen, onShow });
  }, [openTab, toast, t]);
}

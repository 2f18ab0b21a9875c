import { reminderAtMs } from '@kerbwise/rules/session';
import { onPhoneClock, serverNow } from '../clock';
import { formatFor } from '../format';
import { i18n } from '../i18n';
import { notifier } from '../notifier';

// iOS keeps no more than 64.
const MAX_REMINDERS = 60;
let lastSync = Promise.resolve();

function contentFor({ plate, place, leaveBy }) {
  const time = formatFor(i18n.language).time(leaveBy, place.timezone);
  return {
    title: i18n.t('sessions:reminder.title'),
    body: i18n.t('sessions:reminder.body', { plate, place: place.name, time }),
  };
}

async function replaceReminders(sessions) {
  const due = sessions
    .map((session) => ({ session, atMs: reminderAtMs(session, serverNow()) }))
    .filter(({ atMs }) => atMs !== null)
    .sort((one, other) => one.atMs - other.atMs)
    .slice(0, MAX_REMINDERS);
  const stale = (await notifier.scheduledIds()).filter(
    (id) => !due.some(({ session }) => session.id === id),
  );
  await Promise.all([
    ...stale.map((id) => notifier.cancel(id)),
    ...due.map(({ session, atMs }) =>
      notifier.schedule(session.id, onPhoneClock(atMs), contentFor(session)),
    ),
  ]);
}

/** Leaves the phone with one reminder for each of these sessions, and no other. */
export function syncReminders(sessions) {
  // In turn, so that an older list cannot bring back the reminder of a stopped session.
  lastSync = lastSync.then(() => replaceReminders(sessions)).catch(console.warn);
  return lastSync;
}

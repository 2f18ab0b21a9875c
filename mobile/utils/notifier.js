// Reminders, scheduled on the phone itself with no push vendor. A session's id names its reminder.
import * as Notifications from 'expo-notifications';
import { i18n } from './i18n';

const CHANNEL = 'reminders';
let asked = false;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier = {
  /** Asks for permission, once a run. Gives a token, or null if reminders cannot be shown. */
  async register() {
    // Android shows no prompt until there is a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('sessions:reminder.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    let permission = await Notifications.getPermissionsAsync();
    if (!permission.granted && permission.canAskAgain && !asked) {
      asked = true;
      permission = await Notifications.requestPermissionsAsync();
    }
    return permission.granted ? 'local' : null;
  },

  /** Sets or moves a session's reminder. `at` is a date on the phone's clock. */
  schedule: (sessionId, at, { title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: sessionId,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    }),

  cancel: (sessionId) => Notifications.cancelScheduledNotificationAsync(sessionId),

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  async scheduledIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    );
  },

  /** Calls `onOpen(sessionId)` when a reminder is tapped, also the one that launched the app. */
  listen({ onOpen }) {
    function open(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onOpen(response.notification.request.identifier);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};

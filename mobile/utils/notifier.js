import * as Notifications from 'expo-notifications';

export const notifier = {
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
};

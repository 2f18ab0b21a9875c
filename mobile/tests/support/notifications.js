// Stands in for expo-notifications. `scheduled` holds the requests by identifier.
const granted = async () => ({ granted: true, canAskAgain: true });

export const scheduled = new Map();
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => {});
export const getPermissionsAsync = jest.fn(granted);
export const requestPermissionsAsync = jest.fn(granted);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));
export const getAllScheduledNotificationsAsync = async () => [...scheduled.values()];
export const scheduleNotificationAsync = async (request) =>
  void scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) =>
  void scheduled.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => scheduled.clear();

export const notifier = { async cancelAll() {} };

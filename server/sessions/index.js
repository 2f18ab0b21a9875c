export const createSessions = () => ({});

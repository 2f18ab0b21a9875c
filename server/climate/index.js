export const createClimate = () => ({ async recordSession() {} });

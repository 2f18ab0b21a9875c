export const createEarnings = () => ({ async recordSession() {} });

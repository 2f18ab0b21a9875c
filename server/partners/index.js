export const createPartners = () => ({});

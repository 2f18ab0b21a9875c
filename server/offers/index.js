export const createOffers = () => ({});

export const createGateway = () => ({});

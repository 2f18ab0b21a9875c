export const createVehicles = () => ({});

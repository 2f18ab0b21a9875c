import { api } from './client';

export const listVehicles = () => api.get('/vehicles');

export const saveVehicle = ({ id, ...fields }) =>
  id ? api.patch(`/vehicles/${id}`, fields) : api.post('/vehicles', fields);

export const deleteVehicle = (id) => api.delete(`/vehicles/${id}`);

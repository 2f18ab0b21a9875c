import { api } from './client';

const get = (path, params, signal) => api.get(path, { params, signal });

/** `stay` is `{duration, start}`: minutes, and ISO text unless it starts now. */
export const getOffers = (area, stay, signal) => get('/offers', { ...area, ...stay }, signal);
export const getLocation = (id, stay, signal) =>
  get(`/locations/${encodeURIComponent(id)}`, stay, signal);

export const getClusters = (box, signal) => get('/clusters', box, signal);
export const getBasemap = (box, signal) => get('/basemap', box, signal);

export const findPlaces = (params, signal) => get('/geocode', params, signal);
export const findZones = (params, signal) => get('/zones', params, signal);

export const getCoverage = () => get('/coverage');
export const getCountryCoverage = (code) => get(`/coverage/${code}`);

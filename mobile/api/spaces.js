import { api } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

export const listSpaces = () => api.get('/spaces');

export const createSpace = (fields, key) =>
  api.post('/spaces', fields, { headers: { 'Idempotency-Key': key } });

export const changeSpace = (id, changes) => api.patch(`/spaces/${id}`, changes);

/** `step` is `submit`, `pause` or `resume`. */
export const moveSpace = (id, step) => api.post(`/spaces/${id}/${step}`);

export const removeSpace = (id) => api.delete(`/spaces/${id}`);

export const getListing = (id) => api.get(`/spaces/${id}/listing`);

export const listBookings = (id, params) => api.get(`/spaces/${id}/bookings`, { params });

export const cancelBooking = (id, sessionId) =>
  api.post(`/spaces/${id}/bookings/${sessionId}/cancel`, {});

export const listHostNews = () => api.get('/host-news');

export const markNewsSeen = (ids) => api.post('/host-news/seen', { ids });

export const reportProblem = (sessionId, report) =>
  api.post(`/sessions/${sessionId}/reports`, report);

export const describePoint = ({ lat, lng }) =>
  api.get('/geocode/reverse', { params: { lat, lng } });

export const listOffersForAnHour = ({ lat, lng }, radius) =>
  api.get('/offers', { params: { lat, lng, radius, duration: 60 } });

export const listUnusedPhotos = () => api.get('/photos');

/** Takes what the image picker gives: a `file` in a browser, and a `uri` on a phone. */
export function uploadPhoto({ file, uri, mimeType = 'image/jpeg' }) {
  const form = new FormData();
  form.append('photo', file ?? { uri, name: 'photo', type: mimeType });
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.post('/photos', form, { headers, timeout: UPLOAD_TIMEOUT_MS });
}

/** The source for expo-image. A link's signature changes during the day, but its picture never. */
export const photoSource = (links, size) => ({
  uri: `${api.defaults.baseURL}${links[size]}`,
  cacheKey: `${links.id}-${size}`,
});

import { api } from './client';

export const listSessions = (params) => api.get('/sessions', { params });

/** Every session that is booked or running. */
export async function listOpenSessions(cursor) {
  const { items, nextCursor } = await listSessions({ open: true, limit: 100, cursor });
  return nextCursor ? [...items, ...(await listOpenSessions(nextCursor))] : items;
}

export const getSession = (id) => api.get(`/sessions/${id}`);

/** The session that a Confirm made, or null if the server has none. */
export const findSessionByKey = (key) =>
  api
    .get(`/sessions/by-key/${key}`)
    .catch((error) => (error.status === 404 ? null : Promise.reject(error)));

export const getQuote = (stay, signal) => api.post('/quotes', stay, { signal });

export const startSession = (order, key) =>
  api.post('/sessions', order, { headers: { 'Idempotency-Key': key } });

export const getExtendQuote = (id, plannedEnd) =>
  api.post(`/sessions/${id}/extend-quote`, { plannedEnd });

export const extendSession = (id, plannedEnd) => api.post(`/sessions/${id}/extend`, { plannedEnd });

export const stopSession = (id, endedAt) => api.post(`/sessions/${id}/stop`, { endedAt });

export const cancelSession = (id) => api.post(`/sessions/${id}/cancel`, {});

export const getBalance = () => api.get('/balance');

export const payBalance = () => api.post('/balance/pay', {});

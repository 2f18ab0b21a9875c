import { api } from './client';

export const getPayments = () => api.get('/sandbox/payments');

export const setPaymentMode = (mode) => api.put('/sandbox/payments', { mode });

export const listPartners = () => api.get('/sandbox/partners');

export const changePartner = (id, change) => api.patch(`/sandbox/partners/${id}`, change);

/** Lets the server's clock run on from `ms`, or with null from the real time. */
export const setClock = (ms) =>
  api.put('/sandbox/clock', {
    now: ms === null ? null : new Date(ms).toISOString(),
    running: true,
  });

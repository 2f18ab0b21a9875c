import { api } from './client';

/** The stand-in gateway's books, and its `mode`. */
export async function getPayments() {
  const [books, { mode }] = await Promise.all([
    api.get('/sandbox/payments'),
    api.get('/sandbox/gateway'),
  ]);
  return { ...books, mode };
}

export const setPaymentMode = (mode) => api.put('/sandbox/payments', { mode });

export const listPartners = () => api.get('/sandbox/partners');

export const changePartner = (id, change) => api.patch(`/sandbox/partners/${id}`, change);

/** Lets the server's clock run on from `ms`, or with null from the real time. */
export const setClock = (ms) =>
  api.put('/sandbox/clock', {
    now: ms === null ? null : new Date(ms).toISOString(),
    running: true,
  });

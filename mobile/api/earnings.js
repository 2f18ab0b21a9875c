import { api } from './client';

const LINES_PER_PAGE = 50;

/** A payout, or with only a `currency` the balance that will become the next one. */
const pathOf = ({ payoutId, currency }) =>
  payoutId
    ? `/payouts/${encodeURIComponent(payoutId)}`
    : `/earnings/accrued/${encodeURIComponent(currency)}`;

export async function fetchEarnings({ signal }) {
  const [{ payouts }, overview, account] = await Promise.all([
    api.get('/earnings', { signal }),
    api.get('/earnings/overview', { signal }),
    fetchBankAccount({ signal }),
  ]);
  return { ...overview, payouts, account };
}

export const fetchBreakdown = (which, { signal }) => api.get(pathOf(which), { signal });

export const fetchLines = (which, { signal, pageParam }) =>
  api.get(`${pathOf(which)}/lines`, {
    signal,
    params: { cursor: pageParam, limit: LINES_PER_PAGE },
  });

/** Null if there is none. */
export const fetchBankAccount = ({ signal }) =>
  api
    .get('/bank-account', { signal })
    .catch((error) => (error.status === 404 ? null : Promise.reject(error)));

export const putBankAccount = (account) => api.put('/bank-account', account);

export async function fetchStatement(year) {
  const csv = await api.get('/earnings/statement', { params: { year }, responseType: 'text' });
  // Reading the answer may drop the mark by which spreadsheets know UTF-8.
  return csv.replace(/^\ufeff?/, '\ufeff');
}

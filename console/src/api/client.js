import axios from 'axios';
import i18next from 'i18next';
import { readToken, storeToken } from './token.js';

const TIMEOUT_MS = 60_000;

/** Calls resolve to the answer's body, and reject with an error of `{status, code, message, fields}`. */
export const api = axios.create({ baseURL: '/api', timeout: TIMEOUT_MS });

async function refusalIn({ data }) {
  if (!(data instanceof Blob)) return data;
  return data.type.includes('json') ? JSON.parse(await data.text()) : null;
}

api.interceptors.request.use((request) => {
  const token = readToken();
  if (token) request.headers.Authorization = `Bearer ${token}`;
  return request;
});

api.interceptors.response.use(
  ({ data }) => data,
  async ({ response }) => {
    if (response?.status === 401) storeToken(null);
    const refusal = response && (await refusalIn(response));
    const details = refusal?.code ? refusal : { code: 'no_answer', message: i18next.t('noAnswer') };
    throw Object.assign(new Error(), details, { status: response?.status });
  },
);

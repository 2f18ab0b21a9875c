import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { observeServerTime } from '../utils/clock';

const TIMEOUT_MS = 15_000;

export const SERVER_URL =
  Platform.OS === 'web' ? window.location.origin : Constants.expoConfig.extra.apiUrl;

/** A refusal by the server, or with no `status` a call that got no answer: `offline`, `timeout`. */
export class ApiError extends Error {
  constructor(code, status, body = {}) {
    super(body.message ?? code);
    Object.assign(this, { code, status, body, fields: body.fields ?? {} });
  }
}

/** Whether the server may have done what was asked, although the call failed. */
export const outcomeUnknown = (error) =>
  !error.status || (error.status >= 500 && !error.body.session);

/** Calls resolve with the answer's body and reject with an `ApiError`. */
export const api = axios.create({ baseURL: `${SERVER_URL}/api`, timeout: TIMEOUT_MS });

let bearer = null;
let lastSent = 0;
let lastTimed = 0;

/** Sets `{token, onRefused}` for later calls, or null. */
export function setBearer(next) {
  bearer = next;
}

export const authHeaders = () => (bearer ? { Authorization: `Bearer ${bearer.token}` } : {});

api.interceptors.request.use(
  (config) => {
    config.headers.set(authHeaders(), false);
    return Object.assign(config, {
      sent: { atMs: Date.now(), order: ++lastSent, token: bearer?.token },
    });
  },
  null,
  { synchronous: true },
);

/** Learns the time from an answer, and says whether it was ours rather than a proxy's or a portal's. */
function heardFromServer({ headers, config: { sent } }) {
  const serverMs = Date.parse(headers['x-server-time']);
  if (Number.isNaN(serverMs)) return false;
  // An answer that a cache may have held says nothing about the present.
  if (headers['cache-control'] !== 'no-store') return true;
  onlineManager.setOnline(true);
  if (sent.order > lastTimed) {
    lastTimed = sent.order;
    observeServerTime(serverMs, sent.atMs);
  }
  return true;
}

function unreachable() {
  onlineManager.setOnline(false);
  return new ApiError('offline');
}

function toApiError(error) {
  if (axios.isCancel(error) || !axios.isAxiosError(error)) return error;
  if (error.code === 'ETIMEDOUT' || /^timeout/.test(error.message)) return new ApiError('timeout');
  if (!error.response || !heardFromServer(error.response)) return unreachable();
  const { status, data, config } = error.response;
  if (status === 401 && bearer && config.sent.token === bearer.token) bearer.onRefused();
  return new ApiError(data?.code ?? 'internal_error', status, data?.code ? data : {});
}

api.interceptors.response.use(
  (response) => (heardFromServer(response) ? response.data : Promise.reject(unreachable())),
  (error) => Promise.reject(toApiError(error)),
);

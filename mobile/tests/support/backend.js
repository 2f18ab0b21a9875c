// Canned answers in place of the network, below the real client. The browser tests use the real server.
import { AxiosError } from 'axios';
import { api } from '../../api/client';

export const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Driver',
  email: 'driver@sandbox.example',
  language: 'en',
  notifyPrefs: { reminders: true, hostNews: true },
};

const CONFIG = {
  sandbox: true,
  sandboxControls: true,
  signIn: 'fixed',
  climateWording: 'compensated',
  co2GramsPerHour: 800,
  commissionBasisPoints: 2000,
  mapTileUrl: null,
  build: 'test',
};

class Refusal {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export const refusal = (status, code, extra) =>
  new Refusal(status, { code, message: code, ...extra });

/**
 * `answers` maps such as 'GET /vehicles' to a body, a `refusal`, or a function of
 * `{body, params, headers}` that gives one. Anything else is a 404. The result records the `calls`,
 * and its `answers`, `now` and `offline` can be changed as the test goes on.
 */
export function stubBackend(answers, { user = USER, now } = {}) {
  const backend = {
    now,
    offline: false,
    calls: [],
    callsTo: (route) => backend.calls.filter((call) => call.route === route),
    answers: {
      'GET /account': user,
      'GET /health/config': CONFIG,
      'HEAD /health/ping': '',
      'GET /sessions': { items: [], nextCursor: null },
      'GET /balance': { unpaid: [] },
      ...answers,
    },
  };
  api.defaults.adapter = async (config) => {
    if (backend.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = { route, body, params: config.params ?? {}, headers: config.headers };
    backend.calls.push(call);
    const known = backend.answers[route] ?? refusal(404, 'not_found');
    const answer = typeof known === 'function' ? await known(call) : known;
    const time = new Date(backend.now ?? Date.now()).toISOString();
    const response = { config, headers: { 'x-server-time': time, 'cache-control': 'no-store' } };
    if (!(answer instanceof Refusal)) return { ...response, status: 200, data: answer };
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, {
      ...response,
      ...answer,
    });
  };
  return backend;
}

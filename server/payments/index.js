// The payment gateway's client. Every call names a hold by our own reference and can be repeated.
// Changes give `{hold, declined}`; a call whose outcome is unknown throws `NoAnswer`.
import { NoAnswer, callJson } from '../http/outbound.js';
import { holdPageSchema, holdSchema } from './contract.js';

const DECLINED = 402;

export function createGateway({ settings }) {
  const call = (method, path, body) =>
    callJson(`${settings.gatewayUrl}/holds${path}`, {
      method,
      body,
      key: settings.gatewayKey,
      timeoutMs: settings.gatewayTimeoutMs,
    });

  function read(schema, { status, body }) {
    const { data } = schema.safeParse(body);
    if (data && (status < 300 || status === DECLINED)) return data;
    throw new NoAnswer(`The gateway's answer, with status ${status}, does not fit the contract`);
  }

  async function change(method, reference, action, body = {}) {
    const answer = await call(method, `/${reference}${action}`, body);
    const hold = read(holdSchema, answer);
    if (hold.reference !== reference) throw new NoAnswer('The gateway answered for another hold');
    return { hold, declined: answer.status === DECLINED || hold.state === 'declined' };
  }

  return {
    authorise: (reference, { customer, currency, amountMinor }) =>
      change('PUT', reference, '', { customer, currency, amountMinor }),
    resize: (reference, amountMinor, version) =>
      change('POST', reference, '/amount', { amountMinor, version }),
    renew: (reference) => change('POST', reference, '/renew'),
    capture: (reference, amountMinor) => change('POST', reference, '/capture', { amountMinor }),
    release: (reference) => change('POST', reference, '/release'),
    refund: (reference, totalMinor) => change('POST', reference, '/refund', { totalMinor }),

    /** The hold, or null if the gateway knows none by that reference. */
    async lookUp(reference) {
      const answer = await call('GET', `/${encodeURIComponent(reference)}`);
      return answer.status === 404 ? null : read(holdSchema, answer);
    },

    /** The next holds in the order of their references, and none past the last. */
    list: async (after = '') =>
      read(holdPageSchema, await call('GET', `?after=${encodeURIComponent(after)}`)).holds,
  };
}

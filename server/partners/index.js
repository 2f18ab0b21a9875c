// The calls of the partners' HTTP contract. Each gives a checked answer or throws `NoAnswer`.
import {
  BrokenCircuitError,
  CircuitState,
  ConsecutiveBreaker,
  circuitBreaker,
  handleType,
} from 'cockatiel';
import { NoAnswer, callJson } from '../http/outbound.js';
import {
  extendAnswerSchema,
  offersAnswerSchema,
  readOfferRows,
  startAnswerSchema,
  stopAnswerSchema,
} from './contract.js';
import { openDirectory } from './directory.js';
import { createHealth } from './health.js';

const AREA_DEADLINE_MS = 1500;
// A driver who is paying would rather wait a little longer than fail.
const SESSION_DEADLINE_MS = 3000;
const FAILURES_TO_BREAK = 5;
const BREAK_MS = 10_000;
const BREAKER_STATES = { [CircuitState.Open]: 'open', [CircuitState.HalfOpen]: 'half_open' };

export async function createPartners(platform) {
  const directory = await openDirectory(platform);
  const health = createHealth(platform);
  const breakers = new Map();

  function breakerOf(providerId) {
    if (!breakers.has(providerId)) {
      const options = {
        halfOpenAfter: BREAK_MS,
        breaker: new ConsecutiveBreaker(FAILURES_TO_BREAK),
      };
      breakers.set(providerId, circuitBreaker(handleType(NoAnswer), options));
    }
    return breakers.get(providerId);
  }

  async function call(providerId, path, schema, { timeoutMs = SESSION_DEADLINE_MS, ...request }) {
    const address = directory.addressOf(providerId);
    if (!address) throw new NoAnswer('The partner is not configured');
    const began = performance.now();
    try {
      const { url, key } = address;
      const { status, body } = await callJson(url + path, { ...request, key, timeoutMs });
      if (status >= 300) throw new NoAnswer(`Status ${status}`);
      const { data, error } = schema.safeParse(body);
      if (error) throw new NoAnswer('The answer does not follow the contract');
      health.answered(providerId, performance.now() - began);
      return data;
    } catch (error) {
      health.failed(providerId, error.message);
      platform.log.warn({ providerId, reason: error.message }, 'partner call failed');
      throw error;
    }
  }

  async function askOffers(providerId, query, timeoutMs) {
    const path = `/offers?${new URLSearchParams(query)}`;
    const answer = await call(providerId, path, offersAnswerSchema, { method: 'GET', timeoutMs });
    return answer.offers;
  }

  return {
    ...directory,
    health,

    /** The good offers in a box. Only this call has a breaker: sessions' calls are always tried. */
    async offersIn(providerId, bounds) {
      // A stand-in shares our database, and waiting for that must not count against it.
      await directory.addressOf(providerId)?.prepare?.(bounds);
      // The breaker can make a call wait for its trial call, which comes out of the same deadline.
      const deadline = performance.now() + AREA_DEADLINE_MS;
      const ask = () => {
        const leftMs = Math.max(1, Math.round(deadline - performance.now()));
        return askOffers(providerId, bounds, leftMs);
      };
      try {
        const { offers, faults } = readOfferRows(await breakerOf(providerId).execute(ask));
        health.dropped(providerId, faults);
        return offers;
      } catch (error) {
        throw error instanceof BrokenCircuitError ? new NoAnswer('The breaker is open') : error;
      }
    },

    /** One offer as the partner sells it now, or undefined if it no longer does. */
    async currentOffer(providerId, bounds, ref) {
      const rows = await askOffers(providerId, { ...bounds, ref });
      const named = rows.filter((row) => String(row?.ref).trim() === ref);
      return readOfferRows(named).offers[0];
    },

    start: (providerId, { sessionId, ...body }) =>
      call(providerId, `/sessions/${sessionId}`, startAnswerSchema, { method: 'PUT', body }),
    extend: (providerId, { sessionId, ...body }) =>
      call(providerId, `/sessions/${sessionId}/extend`, extendAnswerSchema, { body }),
    stop: (providerId, { sessionId, ...body }) =>
      call(providerId, `/sessions/${sessionId}/stop`, stopAnswerSchema, { body }),

    breakerState: (providerId) => BREAKER_STATES[breakerOf(providerId).state] ?? 'closed',
    resetBreaker: (providerId) => breakers.delete(providerId),
    sweep: health.save,
  };
}

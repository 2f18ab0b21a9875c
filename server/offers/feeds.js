// Keeps partners' offers fresh in the areas that people look at.
import { MINUTE_MS } from '@kerbwise/rules/time';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { NoAnswer } from '../http/outbound.js';
import { boundsOfArea } from './grid.js';
import { storeArea } from './storeFeed.js';
import { within } from './within.js';

const FRESH_FOR_MS = 15 * MINUTE_MS;
const CLOCK_SKEW_MS = MINUTE_MS;
const REMEMBERED_AREAS = 50_000;
// Storing must leave connections for everything else, and a reply does not wait for it for ever.
const STORES_AT_ONCE = 2;
const MAX_WAIT_MS = 10_000;

/** An answer from well in the future is stale too: the clock was set back. */
export function isFresh(fetchedMs, nowMs) {
  const age = nowMs - fetchedMs;
  return age < FRESH_FOR_MS && age > -CLOCK_SKEW_MS;
}

export function createFeeds({ db, clock, log, partners, changes }) {
  // Area → Map of provider id → when it last answered.
  const answered = new LRUCache({ max: REMEMBERED_AREAS, memoMethod: () => new Map() });
  const calls = new Map();
  const storing = pLimit(db.embedded ? 1 : STORES_AT_ONCE);
  let listing = null;

  changes.onChange((cells) => {
    if (!cells) listing = null;
  });

  function listPartners() {
    listing ??= partners.list().catch((error) => {
      listing = null;
      throw error;
    });
    return listing;
  }

  function dueIn(areas, providers) {
    const nowMs = clock.now().getTime();
    const due = [];
    for (const area of areas) {
      const times = answered.memo(area);
      for (const provider of providers) {
        if (!isFresh(times.get(provider.id), nowMs)) due.push({ provider, area });
      }
    }
    return due;
  }

  /** Another server may have asked already. */
  async function recall(areas) {
    const rows = await db.many(
      'SELECT area, provider_id, fetched_at FROM partner_areas WHERE area = ANY($1::int[])',
      [areas],
    );
    const nowMs = clock.now().getTime();
    for (const { area, providerId, fetchedAt } of rows) {
      if (isFresh(fetchedAt, nowMs)) answered.memo(area).set(providerId, fetchedAt.getTime());
    }
  }

  async function ask(provider, area) {
    const times = { fetchedAt: clock.now(), askedAt: new Date() };
    try {
      const offers = await partners.offersIn(provider.id, boundsOfArea(area));
      const faults = await storing(() => storeArea(db, { provider, area, offers, ...times }));
      partners.health.dropped(provider.id, faults);
      answered.memo(area).set(provider.id, times.fetchedAt.getTime());
      return true;
    } catch (error) {
      if (!(error instanceof NoAnswer)) log.error({ err: error }, 'offers could not be stored');
      return false;
    }
  }

  function askOnce({ provider, area }) {
    const key = `${area} ${provider.id}`;
    if (!calls.has(key)) {
      const call = ask(provider, area).finally(() => calls.delete(key));
      calls.set(key, call);
    }
    return calls.get(key);
  }

  /**
   * Asks every partner, or the one named, about those of the areas that are due, and gives the
   * partners that failed. Afterwards the cells are as fresh as the database.
   */
  async function refresh(areas, providerId) {
    await changes.catchUp();
    const all = await listPartners();
    const providers = providerId ? all.filter(({ id }) => id === providerId) : all;
    if (dueIn(areas, providers).length === 0) return [];
    await recall(areas);
    const due = dueIn(areas, providers);
    const failed = new Set();
    await Promise.all(
      due.map(async (call) => {
        if (!(await within(MAX_WAIT_MS, askOnce(call), false))) failed.add(call.provider);
      }),
    );
    await changes.catchUp();
    return providers.filter((provider) => failed.has(provider));
  }

  return { refresh, close: () => Promise.all(calls.values()) };
}

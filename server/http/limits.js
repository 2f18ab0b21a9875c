import { LRUCache } from 'lru-cache';
import { sharedCounter, tooManyRequests } from './counters.js';

const SHARES_PER_LIMIT = 100;

/**
 * Limits requests per minute for each user or address, across all server processes. A process draws
 * a hundredth of the allowance at a time, so that few requests cost a write.
 */
export function createLimits({ db, settings }) {
  const limit = settings.rateLimitPerMinute;
  if (limit === 0) return { countRequest() {} };

  const counter = sharedCounter(db, { name: 'requests', seconds: 60 });
  const share = Math.ceil(limit / SHARES_PER_LIMIT);
  const drawn = new LRUCache({ max: 100_000 });

  async function draw(key, allowance) {
    try {
      const { consumedPoints, msBeforeNext } = await counter.penalty(key, share);
      allowance.left = Math.max(0, Math.min(share, limit - (consumedPoints - share)));
      allowance.last = consumedPoints >= limit;
      allowance.until = Date.now() + msBeforeNext;
    } finally {
      allowance.drawing = null;
    }
  }

  return {
    async countRequest(key, res) {
      if (!drawn.has(key)) drawn.set(key, { until: 0 });
      const allowance = drawn.get(key);
      for (;;) {
        const waitMs = allowance.until - Date.now();
        if (waitMs > 0 && allowance.left > 0) return void allowance.left--;
        if (waitMs > 0 && allowance.last) throw tooManyRequests(res, waitMs);
        await (allowance.drawing ??= draw(key, allowance));
      }
    },
  };
}

import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Refusal } from './refusal.js';

/** Counts by key within a window, in the database, so that every server process shares the count. */
export const sharedCounter = (db, { name, seconds }) =>
  new RateLimiterPostgres({
    storeClient: { query: (statement) => db.withClient((client) => client.query(statement)) },
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: 1,
    duration: seconds,
  });

export const dropSpentCounts = (db) =>
  db.run('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);

export function tooManyRequests(res, waitMs) {
  res.setHeader('Retry-After', Math.max(1, Math.ceil(waitMs / 1000)));
  return new Refusal(429, 'rate_limited', 'Too many requests. Try again in a moment.');
}

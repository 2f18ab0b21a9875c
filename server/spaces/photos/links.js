// An <img> cannot send a token, so a photo is reached by a signed link. Links are handed out only
// with a space that the caller may see, and lapse by the real clock, as tokens do.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@kerbwise/rules/time';
import { z } from 'zod';

// A link stays the same for one period, so that it can be cached, and works for one more.
const PERIOD_MS = 6 * HOUR_MS;

export const photoLinksSchema = z
  .object({ id: z.guid(), large: z.string(), small: z.string() })
  .meta({ id: 'Photo', description: 'Paths below /api that need no token, for at least 6 hours' });

export function createLinks({ settings }) {
  const proofOf = (id, until) =>
    createHmac('sha256', settings.tokenSecret).update(`photo ${id} ${until}`).digest('base64url');

  return {
    linksTo(id) {
      const until = (Math.floor(Date.now() / PERIOD_MS) + 2) * PERIOD_MS;
      const query = `until=${until}&proof=${proofOf(id, until)}`;
      return { id, large: `/photos/${id}/large?${query}`, small: `/photos/${id}/small?${query}` };
    },

    isGood(id, { until, proof }) {
      const [given, right] = [proof, proofOf(id, until)].map((text) => Buffer.from(text));
      return until > Date.now() && given.length === right.length && timingSafeEqual(given, right);
    },
  };
}

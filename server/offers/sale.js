// The terms on which an offer can be bought. Nothing here reads a cache.
import { isDeepStrictEqual } from 'node:util';
import { NoAnswer } from '../http/outbound.js';
import { Refusal, conflict, found } from '../http/refusal.js';
import { readLocation, tariffAt } from './catalogue.js';
import { isFresh } from './feeds.js';
import { boundsOfArea } from './grid.js';
import { storeOffer } from './storeFeed.js';

const STORED_OFFER = `
  SELECT offer.*, providers.active, (SELECT is_green FROM offers WHERE id = $1) AS is_green_in_feed
  FROM marked_offers offer JOIN providers ON providers.id = provider_id WHERE offer.id = $1`;

const gone = () => conflict('offer_gone', 'This offer is no longer available.');

const providerOf = ({ providerId, providerName, providerKind, demo }) => ({
  id: providerId,
  name: providerName,
  kind: providerKind,
  demo,
});

const isValid = (stored, now) => stored.onSale && stored.validUntil >= now;

const hasTerms = (stored, { zoneCode, currency, isGreen, tariff }) =>
  isDeepStrictEqual(
    [stored.zoneCode, stored.currency, stored.isGreenInFeed, stored.tariff],
    [zoneCode, currency, isGreen, JSON.parse(JSON.stringify(tariff))],
  );

export function createSale({ db, clock, partners }) {
  const readOffer = async (id) => found(await db.one(STORED_OFFER, [id]), 'offer');

  /** Asks the partner, and writes its answer unless that tells nothing new. */
  async function askAgain(stored) {
    const provider = providerOf(stored);
    const fetchedAt = clock.now();
    const current = await partners.currentOffer(provider.id, boundsOfArea(stored.area), stored.ref);
    const isCurrent = isValid(stored, fetchedAt) && isFresh(stored.fetchedAt, fetchedAt);
    if (isCurrent && current && hasTerms(stored, current)) return stored;
    await storeOffer(db, { provider, stored, current, fetchedAt });
    if (!current) throw gone();
    // The terms are the partner's own answer, even if an older one has been stored since.
    const { zoneCode, currency, tariff } = current;
    return { ...(await readOffer(stored.id)), zoneCode, currency, tariff };
  }

  /**
   * `{offer, location, provider}`, with the place's opening hours in the tariff and the operator's
   * Green marks applied. With `fresh` the partner is asked, and must answer. Without, it is asked
   * only about an offer that has lapsed, and the stored terms stand if it does not answer.
   * `stored` gives the last known terms without asking, for the record of a session that failed.
   */
  async function forSale(offerId, { fresh = false, stored: asStored = false } = {}) {
    let stored = await readOffer(offerId);
    if (stored.providerKind === 'published') {
      throw new Refusal(422, 'not_bookable', 'This price is paid on site, not in the app.');
    }
    if (!stored.active) throw gone();
    const mayAsk = stored.providerKind === 'partner' && !asStored;
    if (mayAsk && (fresh || !isValid(stored, clock.now()))) {
      try {
        stored = await askAgain(stored);
      } catch (error) {
        if (fresh || !(error instanceof NoAnswer)) throw error;
      }
    }
    const location = await readLocation(db, stored.locationId);
    if (!location || !(stored.onSale || asStored)) throw gone();
    const { id, ref, providerId, zoneCode, currency, isGreen } = stored;
    const tariff = tariffAt(location, stored.tariff);
    return {
      offer: { id, ref, providerId, zoneCode, currency, tariff, isGreen },
      location,
      provider: providerOf(stored),
    };
  }

  return { forSale };
}

// The terms on which an offer can be bought. Nothing here reads a cache.
import { isDeepStrictEqual } from 'node:util';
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

const isCurrent = (stored, now) =>
  stored.onSale && isFresh(stored.fetchedAt, now) && stored.validUntil >= now;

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
    if (current && hasTerms(stored, current) && isCurrent(stored, fetchedAt)) return stored;
    await storeOffer(db, { provider, stored, current, fetchedAt });
    if (!current) throw gone();
    // The terms are the partner's own answer, even if an older one has been stored since.
    const { zoneCode, currency, tariff } = current;
    return { ...(await readOffer(stored.id)), zoneCode, currency, tariff };
  }

  /**
   * `{offer, location, provider}`, with the place's opening hours in the tariff and the operator's
   * Green marks applied. The partner is asked if its offer is stale, and always with `fresh`.
   */
  async function forSale(offerId, { fresh = false } = {}) {
    let stored = await readOffer(offerId);
    if (stored.providerKind === 'published') {
      throw new Refusal(422, 'not_bookable', 'This price is paid on site, not in the app.');
    }
    if (!stored.active) throw gone();
    if (stored.providerKind === 'partner' && (fresh || !isCurrent(stored, clock.now()))) {
      stored = await askAgain(stored);
    }
    const location = await readLocation(db, stored.locationId);
    if (!location || !stored.onSale) throw gone();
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

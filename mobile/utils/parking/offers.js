// Offers here are those of one location, priced and cheapest first.

/** A host's space that cannot take this stay may take another, which is chosen on the next screen. */
export const canStart = (offer) =>
  offer.bookable && (offer.price !== null || offer.providerKind === 'private');

/** The driver's own choice if it is still there, else the cheapest that can be started. */
export const chosenOffer = (offers, id) =>
  offers.find((offer) => offer.id === id) ?? offers.find(canStart) ?? offers[0];

/** What an offer saves against the dearest exact one, as `{minor, against}`, or null. */
export function savingOf(offer, offers) {
  const [against] = offers
    .filter(({ exact, currency }) => exact && currency === offer.currency)
    .slice(-1);
  const minor = against.totalMinor - offer.totalMinor;
  return minor > 0 ? { minor, against } : null;
}

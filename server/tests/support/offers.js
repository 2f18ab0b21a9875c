// Stand-in partners for tests. `server` is anything with `api` and `newUser`.

export const BERLIN = { lat: 52.52, lng: 13.405 };
export const STOCKHOLM = { lat: 59.3326, lng: 18.0649 };

/**
 * A row of a partner's feed: 2.00 EUR an hour at a car park in Berlin, unless `fields` or
 * `fields.location` say otherwise. Rows of any partner with the same location `ref` are one place.
 */
export const feedOffer = ({ location, ...fields } = {}) => ({
  ref: 'offer',
  zoneCode: '4711',
  currency: 'EUR',
  ratePerHourMinor: 200,
  minChargeMinor: 0,
  ...fields,
  location: { ref: 'rathaus', name: 'Rathaus', address: 'Rathausstraße 1', ...BERLIN, ...location },
});

/** The answer of `GET /offers` around a point, for two hours unless `query` says otherwise. */
export function offersAround(user, { lat, lng }, query = {}) {
  const search = new URLSearchParams({ lat, lng, radius: 500, duration: 120, ...query });
  return user.ok.get(`/offers?${search}`);
}

/**
 * Creates a stand-in partner with `feedOffer` rows, and gives `{id, name, offers, offer, update}`.
 * `offers` are as `GET /offers` shows them, in the order of the rows, which needs the rows at one
 * location to differ in zone code; `offer` is the first. `update({mode, offers, name})` changes the
 * partner, and the backend learns of it only when it next asks.
 */
export async function addPartner(server, { id = 'alpha', name = id, offers = [{}] } = {}) {
  let state = { name, mode: 'ok', offers };
  const rowsOf = () => state.offers.map((row, i) => feedOffer({ ref: `offer-${i}`, ...row }));
  function update(changes) {
    state = { ...state, ...changes };
    return server.api.ok.put(`/sandbox/partners/${id}`, { ...state, offers: rowsOf() });
  }
  await update();

  const viewer = await server.newUser('Viewer');
  const shown = [];
  for (const { location, zoneCode } of rowsOf()) {
    const answer = await offersAround(viewer, location, { radius: 200 });
    const own = (place) =>
      answer.offers.find(
        (offer) =>
          offer.locationId === place.id &&
          offer.providerId === id &&
          offer.zoneCode === (zoneCode ?? null),
      );
    shown.push(answer.locations.map(own).find(Boolean));
  }
  return { id, name, offers: shown, offer: shown[0], update };
}

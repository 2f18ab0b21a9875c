// Builds the features from the bottom up. Each is handed the platform (db, clock, settings, log)
// and the features below it, and may return `routes`, `sweep`, `deletionBlockers`, `eraseUser` and
// `close` beside its use cases.
import { createAccounts } from './accounts/index.js';
import { createClimate } from './climate/index.js';
import { createEarnings } from './earnings/index.js';
import { createSources } from './imports/index.js';
import { createOffers } from './offers/index.js';
import { createPartners } from './partners/index.js';
import { createGateway } from './payments/index.js';
import { createPlaces } from './places/index.js';
import { createProfile } from './profile/index.js';
import { createSessions } from './sessions/index.js';
import { createSpaces } from './spaces/index.js';
import { createVehicles } from './vehicles/index.js';

/** `keep` is called with each feature, so that whoever wires can close them in reverse. */
export async function wireFeatures(platform, keep) {
  const build = async (create, below) => keep(await create({ ...platform, ...below }));
  const gateway = await build(createGateway);
  const partners = await build(createPartners);
  const accounts = await build(createAccounts);
  const places = await build(createPlaces);
  const vehicles = await build(createVehicles);
  const spaces = await build(createSpaces);
  const offers = await build(createOffers, { partners, spaces });
  const earnings = await build(createEarnings);
  const climate = await build(createClimate);
  const sessions = await build(createSessions, {
    gateway,
    partners,
    offers,
    spaces,
    earnings,
    climate,
  });
  const sources = await build(createSources);
  // Data is erased in this order: `offers` finds a host's places while `spaces` still has them.
  const keepers = [sessions, offers, spaces, earnings, climate, vehicles];
  const profile = await build(createProfile, { accounts, keepers });
  // Routes are matched and sweeps are run in this order.
  return {
    offers,
    places,
    sessions,
    vehicles,
    spaces,
    earnings,
    climate,
    accounts,
    profile,
    sources,
    partners,
    gateway,
  };
}

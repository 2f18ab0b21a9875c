import { placeRoutes } from './routes.js';
import { townIndex } from './townIndex.js';

const WARM_UP_AFTER_MS = 1000;

export function createPlaces({ db, settings, log }) {
  // Built just after the start, the index is ready before anybody types. A sandbox without demo
  // data may never search, and builds it when asked.
  const expectsSearches = !settings.sandbox || settings.sandboxData === 'europe';
  const warmUp = () => townIndex().catch((err) => log.error({ err }, 'town list unreadable'));
  const timer = expectsSearches ? setTimeout(warmUp, WARM_UP_AFTER_MS).unref() : undefined;
  return { routes: placeRoutes(db), close: () => clearTimeout(timer) };
}

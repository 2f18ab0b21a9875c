// Price comparison. docs/prices.md explains how the parts fit together.
import { MINUTE_MS } from '@kerbwise/rules/time';
import { createCells } from './cells.js';
import { watchChanges } from './changes.js';
import { createComparison } from './compare.js';
import { comparisonRoutes } from './comparisonRoutes.js';
import { createCounts } from './counts.js';
import { createFeeds } from './feeds.js';
import { mapRoutes } from './mapRoutes.js';
import { operatorRoutes } from './operatorRoutes.js';
import { createSale } from './sale.js';
import { createUpkeep, dropCellsOfHost } from './upkeep.js';

export function createOffers(platform) {
  const changes = watchChanges(platform);
  const cells = createCells({ ...platform, changes });
  const feeds = createFeeds({ ...platform, changes });
  const upkeep = createUpkeep({ ...platform, changes });
  const counts = createCounts({ ...platform, upkeep });
  const comparison = createComparison({ ...platform, cells, feeds });
  let prunedAt = Date.now();

  return {
    ...createSale(platform),
    refreshAreas: feeds.refresh,
    expectDemoPlaces: counts.expectDemoPlaces,
    storeStaleCells: upkeep.run,
    eraseUser: dropCellsOfHost,
    routes: [
      ...comparisonRoutes({ ...platform, comparison }),
      ...mapRoutes({ ...platform, feeds, counts }),
      ...operatorRoutes(platform),
    ],
    async sweep() {
      await changes.catchUp();
      // Not waited for: after an import it takes a while, and sessions must end on time.
      upkeep.start();
      if (Date.now() - prunedAt < MINUTE_MS) return;
      prunedAt = Date.now();
      await changes.prune();
    },
    close: () => Promise.all([feeds.close(), upkeep.close()]),
  };
}

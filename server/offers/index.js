// Price comparison. docs/prices.md explains how the parts fit together.
import { createCells } from './cells.js';
import { watchChanges } from './changes.js';
import { createComparison } from './compare.js';
import { createFeeds } from './feeds.js';
import { comparisonRoutes } from './routes.js';
import { createSale } from './sale.js';

export function createOffers(platform) {
  const changes = watchChanges(platform);
  const cells = createCells({ ...platform, changes });
  const feeds = createFeeds({ ...platform, changes });
  const comparison = createComparison({ ...platform, cells, feeds });

  return {
    ...createSale(platform),
    refreshAreas: feeds.refresh,
    routes: comparisonRoutes({ ...platform, comparison }),
    sweep: changes.catchUp,
    close: feeds.close,
  };
}

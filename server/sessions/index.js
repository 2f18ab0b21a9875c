import { createAdvance } from './advance.js';
import { deletionBlockers, eraseUser } from './deletion.js';
import { createEndings } from './endings.js';
import { createExtend } from './extend.js';
import { createMoney } from './money.js';
import { operatorRoutes } from './operatorRoutes.js';
import { createQuotes } from './quotes.js';
import { sessionRoutes } from './routes.js';
import { createStart } from './start.js';
import { createTrack } from './track.js';
import { createWorker } from './worker.js';

export function createSessions(context) {
  // Each part is built on those before it.
  const parts = { ...context };
  parts.track = createTrack(parts);
  parts.money = createMoney(parts);
  parts.advance = createAdvance(parts);
  parts.worker = createWorker(parts);
  parts.quotes = createQuotes(parts);
  parts.start = createStart(parts);
  parts.extension = createExtend(parts);
  parts.endings = createEndings(parts);

  return {
    routes: [...sessionRoutes(parts), ...operatorRoutes(parts)],
    sweep: parts.worker.sweep,
    deletionBlockers,
    eraseUser,
    close: parts.worker.idle,
  };
}

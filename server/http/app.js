import express from 'express';
import helmet from 'helmet';
import { answerErrors } from './errors.js';
import { createPages } from './pages.js';
import { createRouter } from './routes.js';
import { withServiceRoutes } from './service.js';

function pageHeaders({ mapTileUrl }) {
  const tiles = mapTileUrl ? [mapTileUrl.split('/', 3).join('/').replace('{s}', '*')] : [];
  return helmet({
    // Signing in happens in a window of our own origin, which reports back to its opener.
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...tiles],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: false,
  });
}

export function createApp(context) {
  const { routes, accounts, clock, settings, log } = context;
  const limits = { countRequest() {} };
  const app = express();
  app.disable('x-powered-by').disable('etag').set('trust proxy', settings.trustedProxies);
  app.use('/api', (req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    res.setHeader('X-Content-Type-Options', 'nosniff');
    res.setHeader('X-Server-Time', clock.now().toISOString());
    next();
  });
  app.use('/api', createRouter(withServiceRoutes(routes, context), { accounts, limits }));
  app.use(pageHeaders(settings), createPages());
  app.use(answerErrors(log));
  return app;
}

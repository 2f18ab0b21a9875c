import express from 'express';
import { answerErrors } from './errors.js';
import { createLimits } from './limits.js';
import { createMonitor } from './monitor.js';
import { pageHeaders } from './pageHeaders.js';
import { createPages } from './pages.js';
import { createRouter } from './routes.js';
import { withServiceRoutes } from './service.js';

export function createApp(context) {
  const { accounts, clock, settings, log } = context;
  const monitor = createMonitor(context);
  const routes = withServiceRoutes([...context.routes, monitor.route], context);

  function beginAnswer(req, res, next) {
    monitor.observe(req, res);
    res.setHeader('Cache-Control', 'no-store');
    res.setHeader('X-Content-Type-Options', 'nosniff');
    res.setHeader('X-Server-Time', clock.now().toISOString());
    next();
  }

  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', settings.trustedProxies)
    .use('/api', beginAnswer, createRouter(routes, { accounts, limits: createLimits(context) }))
    .use(pageHeaders(settings), createPages())
    .use(answerErrors(log));
}

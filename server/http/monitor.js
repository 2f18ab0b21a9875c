// The request log and the metrics. Both name a route by its pattern, since a real address can hold
// a position, a search or a one-time code.
import { createHash, timingSafeEqual } from 'node:crypto';
import { Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { notFound, unauthorised } from './refusal.js';

const digest = (text) => createHash('sha256').update(text).digest();

export function createMonitor({ settings, log }) {
  const registry = new Registry();
  if (settings.metricsToken) collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer an API request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    registers: [registry],
  });

  return {
    observe(req, res) {
      const started = performance.now();
      res.once('finish', () => {
        const ms = performance.now() - started;
        const request = {
          method: req.method,
          route: req.route?.path ?? 'none',
          status: res.statusCode,
        };
        if (settings.metricsToken) durations.observe(request, ms / 1000);
        if (!request.route.startsWith('/health'))
          log.info({ ...request, ms: Math.round(ms) }, 'request');
      });
    },

    route: {
      method: 'get',
      path: '/metrics',
      access: 'public',
      summary: 'Prometheus metrics, for a caller whose bearer token is METRICS_TOKEN',
      produces: 'text/plain',
      handle({ req }) {
        if (!settings.metricsToken) throw notFound('route');
        const [given, wanted] = [
          req.headers.authorization ?? '',
          `Bearer ${settings.metricsToken}`,
        ];
        if (!timingSafeEqual(digest(given), digest(wanted))) throw unauthorised();
        return registry.metrics();
      },
    },
  };
}

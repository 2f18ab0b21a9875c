import { once } from 'node:events';
import { createServer } from 'node:http';
import { openDatabase } from './db/index.js';
import { createApp } from './http/app.js';
import { createLog } from './log.js';
import { startSweeper } from './sweeper.js';
import { UsageError } from './usageError.js';
import { wireFeatures } from './wiring.js';

const SHUTDOWN_GRACE_MS = 15_000;

async function listen(app, { port, host }) {
  const server = createServer(app);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const cause = error.code === 'EADDRINUSE' ? 'another program uses it' : error.message;
    throw new UsageError(`Cannot listen on ${host}:${port}: ${cause}. Set PORT or HOST.`);
  }
  const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return {
    url: `http://${name.includes(':') ? `[${name}]` : name}:${server.address().port}`,
    async close() {
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}

/** Starts the whole backend. `extraRoutes(context)` lets a benchmark put routes beside the real ones. */
export async function startServer(givenSettings, { extraRoutes } = {}) {
  const opened = [];
  const keep = (part) => {
    opened.unshift(part);
    return part;
  };
  async function close() {
    for (const part of opened.splice(0)) await part.close?.();
  }

  try {
    const log = createLog(givenSettings);
    const db = keep(await openDatabase(givenSettings, log));
    const real = { db, log, settings: givenSettings, clock: { now: () => new Date() } };
    const sandbox = givenSettings.sandbox
      ? await (await import('./sandbox/index.js')).openSandbox(real, keep)
      : null;
    const platform = sandbox?.platform ?? real;
    const features = await wireFeatures(platform, keep);
    const controls = (await sandbox?.attach(features, () => sweeper.run())) ?? [];
    const sweeper = keep(startSweeper(features, log));
    const routes = [
      ...(extraRoutes?.({ ...platform, features }) ?? []),
      ...Object.values(features).flatMap((feature) => feature.routes ?? []),
      ...controls,
    ];
    const app = createApp({ ...platform, routes, accounts: features.accounts });
    const { url } = keep(await listen(app, platform.settings));
    platform.settings.publicUrl ??= url;
    return { ...platform, url, features, close };
  } catch (error) {
    await close();
    throw error;
  }
}

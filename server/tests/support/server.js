import { readSettings } from '../../settings.js';
import { startServer } from '../../start.js';
import { controlsFor } from './client.js';
import { emptyDatabase } from './database.js';

export const TEST_SETTINGS = {
  PORT: '0',
  SANDBOX_DATA: 'none',
  LOG_LEVEL: 'error',
  RATE_LIMIT_PER_MINUTE: '0',
};

/**
 * The real server on an empty database, with the sandbox's controls. Starting takes seconds on the
 * embedded engine, so a test file shares one: `const server = await startTestServer(); after(server.close)`.
 */
export async function startTestServer(env = {}) {
  const database = await emptyDatabase();
  const server = await startServer(readSettings({ ...TEST_SETTINGS, ...database.env, ...env }));
  return {
    ...server,
    ...controlsFor(server.url),
    env: database.env,
    async close() {
      await server.close();
      await database.drop();
    },
  };
}

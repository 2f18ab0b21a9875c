import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { runCommand } from './commands/run.js';
import { readSettings } from './settings.js';
import { startServer } from './start.js';

await runCommand(async () => {
  const server = await startServer(readSettings(process.env));
  if (server.settings.sandbox) {
    console.log(`
${PRODUCT_NAME} sandbox is ready. Partners and payments are stand-ins.
  App      ${server.url}/
  Console  ${server.url}/console/
  API      ${server.url}/api/openapi.json
`);
  } else {
    server.log.info({ url: server.url }, 'listening');
  }
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
});

import { emptyDatabase } from '../server/tests/support/database.js';
import { scratchFile } from '../server/tests/support/imports.js';
import { runScript, spawnServer } from '../server/tests/support/process.js';
import { openConsole } from './support/console.js';
import { test as base, expect } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';

const TABLE = `id,name,lat,lng,rate_per_hour
1,Hof,48.137,11.576,2.50
2,Markt,48.139,11.578,ask inside
3,Lost,,,1
`;

// The embedded database takes an import only before the server starts.
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright insists on the pattern
    async ({}, use, testInfo) => {
      const database = await emptyDatabase();
      const env = { ...database.env, DATA_DIR: testInfo.outputPath('data') };
      const options = ['--format', 'csv', '--date', '2026-01-01', scratchFile('munich.csv', TABLE)];
      const run = await runScript(['server/commands/import.js', ...options], env);
      expect(run.code, run.output).toBe(0);
      const server = await spawnServer({ ...env, SANDBOX_DATA: 'europe' });
      await use(server);
      await server.stop();
      await database.drop();
    },
    { timeout: 120_000 },
  ],
});

test('an operator sees how old and healthy sources and partners are', async ({ page, server }) => {
  await server.setClock('2026-01-31T12:00:00Z');
  const operator = await server.newOperator();
  await operator.ok.get('/offers?lat=48.137&lng=11.576&radius=500&duration=60');
  const desk = await openConsole(page, operator, '/sources');
  const source = desk.getByRole('row', { name: /own data/ });
  await expect(source).toContainText('Many faulty rows');
  await expect(source).toContainText('30 days');
  await expect(desk.getByRole('row', { name: /Bayleaf/ })).toContainText('(demo)');
  await checkScreen(desk, 'console-sources');

  await source.getByRole('link').click();
  await expect(desk.getByRole('row', { name: /no readable coordinates/ })).toContainText('row 4');
  await expect(desk.getByRole('row', { name: /Price unknown/ })).toContainText('ask inside');
  await checkScreen(desk, 'console-source');
});

// `npm test` runs every suite that this machine can, and names those that it cannot.
// `npm test -- rules server` runs some. With CI set, a suite that cannot run is a failure.
import './install.js';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { postgresBin, startPostgres } from './postgres.js';
import { EXPO_ENV, ROOT, findChromium, succeeds } from './shell.js';

const { CI, OPEN_DATA_DIR, TEST_DATABASE_URL } = process.env;
const openData = OPEN_DATA_DIR && path.resolve(process.env.INIT_CWD ?? '.', OPEN_DATA_DIR);
const chromium = findChromium();
const hasPostgres = Boolean(TEST_DATABASE_URL || postgresBin());
const env = {
  ...EXPO_ENV,
  OPEN_DATA_DIR: openData,
  CHROMIUM_PATH: chromium,
  TEST_DATABASE_URL: '',
};

function nodeTests(folder, moreEnv) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));
  const flags = ['--test', '--test-reporter=spec', '--test-concurrency=3'];
  return succeeds('node', [...flags, ...files], { env: { ...env, ...moreEnv } });
}

async function onPostgres(suite) {
  const own = TEST_DATABASE_URL ? null : await startPostgres();
  return suite({ TEST_DATABASE_URL: own?.url ?? TEST_DATABASE_URL }).finally(() => own?.stop());
}

const SUITES = {
  rules: { run: () => nodeTests('rules/tests') },
  server: { run: () => nodeTests('server/tests') },
  postgres: {
    lacks: !hasPostgres && 'PostgreSQL is not installed and TEST_DATABASE_URL is not set',
    run: () => onPostgres((database) => nodeTests('server/tests', database)),
  },
  mobile: { run: () => succeeds('jest', [], { cwd: 'mobile', env }) },
  browser: {
    lacks: !chromium && 'Chromium is not on the path and CHROMIUM_PATH is not set',
    async run() {
      const play = (database) => succeeds('playwright', ['test'], { env: { ...env, ...database } });
      if (!(await succeeds('node', ['scripts/build.js']))) return false;
      return hasPostgres ? onPostgres(play) : play();
    },
  },
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const outcomes = [];
for (const name of asked) {
  const suite = SUITES[name];
  if (!suite) outcomes.push([name, 'FAILED', `the suites are ${Object.keys(SUITES).join(', ')}`]);
  else if (suite.lacks) outcomes.push([name, 'skipped', suite.lacks]);
  else {
    console.log(`\n== ${name} ==`);
    const started = Date.now();
    const outcome = (await suite.run()) ? 'passed' : 'FAILED';
    outcomes.push([name, outcome, `${Math.round((Date.now() - started) / 1000)} s`]);
  }
}
if (!openData) outcomes.push(['open data', 'skipped', 'OPEN_DATA_DIR is not set']);
else if (!existsSync(openData))
  outcomes.push(['open data', 'FAILED', `${openData} does not exist`]);

console.log();
for (const [name, outcome, note] of outcomes) console.log(`${name.padEnd(10)}${outcome} (${note})`);
const fails = ([, outcome]) => outcome === 'FAILED' || (CI && outcome === 'skipped');
process.exitCode = outcomes.some(fails) ? 1 : 0;

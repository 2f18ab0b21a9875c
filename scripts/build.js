// Builds the web app and the console, each only if its sources have changed.
// `node scripts/build.js mobile` builds one of them.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import './install.js';
import { EXPO_ENV, ROOT, setUp } from './shell.js';

const NOT_SOURCE = /^(\.|node_modules$|dist$|tests$|ios$|android$)/;
const BUILDS = {
  mobile: ['expo', 'export', '--platform', 'web'],
  console: ['vite', 'build', '--logLevel', 'warn'],
};

function sourceFiles(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(file) : [file];
    });
}

function fingerprint(workspace) {
  const hash = createHash('sha256').update(readFileSync(path.join(ROOT, 'package-lock.json')));
  for (const file of [workspace, 'rules'].flatMap((name) => sourceFiles(path.join(ROOT, name)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function build(workspace) {
  const stamp = path.join(ROOT, workspace, 'dist/.sources');
  const sources = fingerprint(workspace);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  console.error(`Building ${workspace}/ for the browser…`);
  const [command, ...args] = BUILDS[workspace];
  await setUp(command, args, { cwd: workspace, env: { ...EXPO_ENV, NODE_ENV: 'production' } });
  writeFileSync(stamp, sources);
}

const asked = process.argv.slice(2);
await Promise.all((asked.length > 0 ? asked : Object.keys(BUILDS)).map(build));

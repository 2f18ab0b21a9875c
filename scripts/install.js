// Installs the dependencies, unless what is installed already matches the lockfile.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, setUp } from './shell.js';

function packagesIn(lockfile) {
  const file = path.join(ROOT, lockfile);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

const installed = packagesIn('node_modules/.package-lock.json');
const complete = Object.entries(packagesIn('package-lock.json')).every(
  ([name, { version, optional }]) =>
    optional ||
    !name.includes('node_modules/') ||
    (name in installed && installed[name].version === version),
);

if (!complete) {
  console.error('Installing the dependencies, which takes about a minute…');
  // The last flags undo what `npm install --global` and `npm pack --dry-run` hand down.
  const flags = ['--include=dev', '--ignore-scripts', '--global=false', '--dry-run=false'];
  await setUp('npm', ['ci', ...flags]);
}

import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const ROOT = new URL('..', import.meta.url);
const { version } = JSON.parse(readFileSync(new URL('package.json', ROOT), 'utf8'));

function commit() {
  if (!existsSync(new URL('.git', ROOT))) return '';
  const git = spawnSync('git', ['rev-parse', '--short', 'HEAD'], { cwd: ROOT, encoding: 'utf8' });
  return git.stdout?.trim();
}

/** The version and commit, such as `0.1.0+3f2a1bc`. An image is told its commit by BUILD_COMMIT. */
export const BUILD_STAMP = [version, process.env.BUILD_COMMIT || commit()]
  .filter(Boolean)
  .join('+');

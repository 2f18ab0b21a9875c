// What the root scripts share. They run before anything is installed, so they use Node alone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The first of these programs that is on the path. */
export const findProgram = (...names) =>
  names
    .flatMap((name) => process.env.PATH.split(path.delimiter).map((dir) => path.join(dir, name)))
    .find((file) => existsSync(file));

export const findChromium = () =>
  process.env.CHROMIUM_PATH || findProgram('chromium', 'chromium-browser', 'google-chrome');

/** Runs a program, with the project's own tools on the path, and says whether it succeeded. */
export async function succeeds(command, args, { cwd = '.', env, stdio = 'inherit' } = {}) {
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const child = spawn(command, args, {
    cwd: path.resolve(ROOT, cwd),
    env: { ...process.env, PATH, ...env },
    stdio,
    shell: process.platform === 'win32',
  });
  const [code] = await once(child, 'exit');
  return code === 0;
}

/** Runs a program, and ends this one if it fails. */
export async function run(command, args, options) {
  if (await succeeds(command, args, options)) return;
  console.error(`\`${[command, ...args].join(' ')}\` failed.`);
  process.exit(1);
}

/** Runs a step of setting up. What it prints is progress, so it goes to standard error. */
export const setUp = (command, args, options) =>
  run(command, args, { ...options, stdio: ['ignore', 2, 2] });

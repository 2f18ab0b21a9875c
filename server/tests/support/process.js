import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { controlsFor } from './client.js';
import { TEST_SETTINGS } from './server.js';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

function spawnNode(args, env) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...env },
  });
  const run = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  }
  return run;
}

/** Runs a script of the project to its end, and gives `{code, output}`. */
export async function runScript(args, env) {
  const run = spawnNode(args, env);
  const [code] = await run.closed;
  return { code, output: run.output };
}

/** The server as a process of its own, on the database that `env` names. */
export async function spawnServer(env) {
  const run = spawnNode(['server/index.js'], { ...TEST_SETTINGS, ...env });
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', function findAddress() {
      const address = /(?:App +|"url":")(http:[^"\s]+?)\/?["\s]/.exec(run.output);
      if (!address) return;
      run.child.stdout.off('data', findAddress);
      resolve(address[1]);
    });
    run.closed.then(() => reject(new Error(run.output)));
  });
  return {
    url,
    ...controlsFor(url),
    pid: run.child.pid,
    output: () => run.output,
    /** Signals the process and gives its exit code. */
    async stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return (await run.closed)[0];
    },
  };
}

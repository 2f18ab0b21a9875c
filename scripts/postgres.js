// A throw-away PostgreSQL for tests and benchmarks, from the programs installed on this machine.
import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findProgram } from './shell.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, if there is one. Debian keeps them off the path. */
export function postgresBin() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const initdb = [...versions.map((v) => `${DEBIAN_HOME}/${v}/bin/initdb`), findProgram('initdb')];
  const found = initdb.find((file) => file && existsSync(file));
  return found && path.dirname(realpathSync(found));
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Gives `{url, restart, stop}`. `restart` is as abrupt as a crash. `options` are server settings. */
export async function startPostgres(options = { fsync: 'off' }) {
  const folder = mkdtempSync(path.join(tmpdir(), 'kerbwise-postgres-'));
  const user = owner();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const tool = (name, ...args) =>
    promisify(execFile)(path.join(postgresBin(), name), ['-D', 'data', ...args], {
      cwd: folder,
      ...user,
    });

  const port = await freePort();
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...options,
  };
  const flags = Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => tool('pg_ctl', '-l', 'log', '-o', flags.join(' '), 'start');
  const halt = () => tool('pg_ctl', '-m', 'immediate', 'stop');

  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => halt().then(start),
    stop: () => halt().then(() => rmSync(folder, { recursive: true, force: true })),
  };
}

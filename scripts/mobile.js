// `npm run mobile`: Expo for a development build on a phone. Unless API_URL names a backend, it
// also starts the sandbox, open to the local network. The sandbox's controls stay on this machine.
import './install.js';
import { networkInterfaces } from 'node:os';
import { EXPO_ENV, succeeds } from './shell.js';

async function openSandbox() {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lan) {
    console.error(
      'This machine is on no network that a phone could reach. Join one, or set API_URL.',
    );
    process.exit(1);
  }
  const url = `http://${lan.address}:${process.env.PORT || 3000}`;
  Object.assign(process.env, { HOST: '0.0.0.0', PUBLIC_URL: url });
  process.env.LOG_LEVEL ||= 'warn';
  await import('../server/index.js');
  return url;
}

const API_URL = process.env.API_URL || (await openSandbox());
console.log(`The app will call ${API_URL}`);
const args = ['start', '--dev-client', ...process.argv.slice(2)];
const ok = await succeeds('expo', args, { cwd: 'mobile', env: { ...EXPO_ENV, API_URL } });
if (!ok) process.exit(1);
process.kill(process.pid, 'SIGINT');

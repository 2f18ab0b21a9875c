// npm runs this before it packs the project, also for an install from git. A package holds the web
// builds, because it comes without the tools that make them. An install in a checkout needs none.
import path from 'node:path';
import { ROOT } from './shell.js';

const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const inCheckout = !path.relative(ROOT, startedIn).startsWith('..');
if (command === 'pack' || !inCheckout) await import('./build.js');

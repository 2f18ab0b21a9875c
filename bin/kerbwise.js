#!/usr/bin/env node
const COMMANDS = {
  start: '../server/index.js',
  import: '../server/commands/import.js',
  operator: '../server/commands/operator.js',
  reconcile: '../server/commands/reconcile.js',
};

const USAGE = `Usage: kerbwise [command]

  start              Serve the API, the app and the console (the default)
  import …           Import open parking data; see kerbwise import --help
  operator EMAIL     Make that person an operator; --revoke undoes it
  reconcile          Check sessions, ledgers and the gateway's books against each other

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL and others in
docs/settings.md.`;

// Each command then finds its own arguments where Node puts them.
const [name = 'start'] = process.argv.splice(2, 1);

if (Object.hasOwn(COMMANDS, name)) {
  await import(COMMANDS[name]);
} else if (['--help', '-h', 'help'].includes(name)) {
  console.log(USAGE);
} else if (['--version', '-v'].includes(name)) {
  console.log((await import('../server/buildStamp.js')).BUILD_STAMP);
} else {
  console.error(`There is no command "${name}".\n\n${USAGE}`);
  process.exitCode = 1;
}

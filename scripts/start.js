// `npm start`. The server's modules can only be loaded once the build has installed them.
await import('./build.js');
console.error('Starting the server…');
await import('../server/index.js');

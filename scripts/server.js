// `npm run server`: the backend alone, in this process so that signals reach it.
await import('./install.js');
await import('../server/index.js');

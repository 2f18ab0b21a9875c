// Each area lists its pages as `{path, Component, menu?}`. `menu` is the key of its menu label.
import account from './account/index.js';
import climate from './climate/index.js';
import payouts from './payouts/index.js';
import sessions from './sessions/index.js';
import sources from './sources/index.js';
import spaces from './spaces/index.js';

export const PAGES = [...spaces, ...payouts, ...sessions, ...climate, ...sources, ...account];

import { storedValue } from './storage';

// A browser has no keychain.
export const tokenStore = storedValue('token', { version: 1, scope: 'device' });

import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// A hash keeps its own costs, so they can be raised without locking anybody out.
const COSTS = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

const derive = (password, salt, costs) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, { ...costs, maxmem: 2 ** 28 });

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COSTS);
  return ['scrypt', COSTS.N, COSTS.r, COSTS.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(password, hash) {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

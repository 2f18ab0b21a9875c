// A bearer token is a signed JWT whose id must also be in the database, so that it can be revoked.
// It holds no role: that is read with the user on every request.
import { createSecretKey } from 'node:crypto';
import { DAY_MS } from '@kerbwise/rules/time';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { hashOf, issueSecret, spendSecret } from './secrets.js';
import { USER_COLUMNS } from './users.js';

const TOKEN_LIFE_MS = 30 * DAY_MS;
const TRUSTED_FOR_MS = 1000;

const bearerOf = (req) => /^Bearer (\S+)$/i.exec(req.headers.authorization)?.[1];

export function createTokens({ db, settings }) {
  const key = createSecretKey(settings.tokenSecret, 'utf8');
  const recent = new LRUCache({ max: 50_000, ttl: TRUSTED_FOR_MS });

  function idOf(token) {
    try {
      return jwt.verify(token, key, { algorithms: ['HS256'] }).jti;
    } catch {
      return null;
    }
  }

  async function ownerOf(token) {
    const id = idOf(token);
    if (!id) return undefined;
    return db.one(
      `SELECT ${USER_COLUMNS} FROM users WHERE deleted_at IS NULL AND id = (
         SELECT user_id FROM secrets WHERE hash = $1 AND purpose = 'token' AND expires_at > now())`,
      [hashOf(id)],
    );
  }

  return {
    async issue(user) {
      const id = await issueSecret(db, {
        purpose: 'token',
        userId: user.id,
        lifeMs: TOKEN_LIFE_MS,
      });
      return jwt.sign({}, key, { jwtid: id, subject: user.id, expiresIn: TOKEN_LIFE_MS / 1000 });
    },

    /** The user behind a request's token, if it is good. */
    async authenticate(req, route) {
      const token = bearerOf(req);
      if (!token) return undefined;
      if (!route.catalogue) return ownerOf(token);
      if (recent.has(token)) return recent.get(token);
      const user = await ownerOf(token);
      if (user) recent.set(token, user);
      return user;
    },

    async revoke(req) {
      await spendSecret(db, 'token', idOf(bearerOf(req)));
      recent.delete(bearerOf(req));
    },

    /** Makes this process check every token again, after tokens were revoked in the database. */
    distrustAll: () => recent.clear(),
  };
}

// Tokens and one-time codes. Only their hashes are stored. They expire by the real clock, so that
// moving the sandbox's clock signs nobody out.
import { createHash, randomBytes } from 'node:crypto';

export const hashOf = (secret) => createHash('sha256').update(secret).digest();

export async function issueSecret(db, { purpose, userId = null, details = {}, lifeMs }) {
  const secret = randomBytes(32).toString('base64url');
  await db.run(
    `INSERT INTO secrets (hash, purpose, user_id, details, expires_at) VALUES ($1, $2, $3, $4, $5)`,
    [hashOf(secret), purpose, userId, JSON.stringify(details), new Date(Date.now() + lifeMs)],
  );
  return secret;
}

/** Uses a secret up. Gives `{userId, details}`, or undefined if it is unknown, used or expired. */
export const spendSecret = (db, purpose, secret) =>
  db.one(
    `DELETE FROM secrets WHERE hash = $1 AND purpose = $2 AND expires_at > now()
     RETURNING user_id, details`,
    [hashOf(secret), purpose],
  );

/** Like `spendSecret`, but leaves it usable. */
export const readSecret = (db, purpose, secret) =>
  db.one(
    'SELECT user_id, details FROM secrets WHERE hash = $1 AND purpose = $2 AND expires_at > now()',
    [hashOf(secret), purpose],
  );

/** Signs a user out everywhere, and voids every link that was mailed to their address. */
export const revokeSecrets = (db, { id, email }) =>
  db.run(
    `DELETE FROM secrets WHERE user_id = $1 OR (purpose = 'link' AND details ->> 'email' = $2)`,
    [id, email],
  );

export const dropExpiredSecrets = (db) => db.run('DELETE FROM secrets WHERE expires_at <= now()');

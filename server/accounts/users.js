import { unauthorised } from '../http/refusal.js';

export const USER_COLUMNS =
  'id, auth_subject, display_name, email, operator, notify_prefs, language, created_at';

/** The user with that subject, who is created if there is none. */
export function ensureUser(db, { authSubject, displayName, email, passwordHash, operator, now }) {
  return db.one(
    `INSERT INTO users (auth_subject, display_name, email, password_hash, operator, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (auth_subject) DO UPDATE SET auth_subject = excluded.auth_subject
     RETURNING ${USER_COLUMNS}`,
    [authSubject, displayName, email, passwordHash ?? null, operator ?? false, now],
  );
}

/** Keeps the account from being deleted until the transaction ends, or refuses if it just was. */
export async function holdUser(tx, userId) {
  const alive = 'SELECT 1 FROM users WHERE id = $1 AND deleted_at IS NULL FOR SHARE';
  if (!(await tx.one(alive, [userId]))) throw unauthorised();
}

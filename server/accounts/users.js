import { z } from 'zod';
import { unauthorised } from '../http/refusal.js';

export const USER_COLUMNS =
  'id, auth_subject, display_name, email, operator, notify_prefs, language, created_at';

export const userSchema = z
  .object({
    id: z.uuid(),
    authSubject: z.string(),
    displayName: z.string(),
    email: z.string(),
    operator: z.boolean(),
    notifyPrefs: z.object({ reminders: z.boolean(), hostNews: z.boolean() }),
    language: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export const subjectOfEmail = (email) => `email:${email}`;

/** The user with that subject, who is created if there is none. */
export function ensureUser(db, { authSubject, displayName, email, operator = false, now }) {
  return db.one(
    `INSERT INTO users (auth_subject, display_name, email, operator, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (auth_subject) DO UPDATE SET auth_subject = excluded.auth_subject
     RETURNING ${USER_COLUMNS}`,
    [authSubject, displayName, email, operator, now],
  );
}

export const userById = (db, id) =>
  db.one(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL`, [id]);

/** `{id, passwordHash}` of the account that signs in with that address, if there is one. */
export const credentialsOf = (db, email) =>
  db.one('SELECT id, password_hash FROM users WHERE auth_subject = $1', [subjectOfEmail(email)]);

/** Keeps the account from being deleted until the transaction ends, or refuses if it just was. */
export async function holdUser(tx, userId) {
  const alive = 'SELECT 1 FROM users WHERE id = $1 AND deleted_at IS NULL FOR SHARE';
  if (!(await tx.one(alive, [userId]))) throw unauthorised();
}

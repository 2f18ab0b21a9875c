import { revokeSecrets } from '../accounts/secrets.js';
import { conflict, unauthorised } from '../http/refusal.js';

/** What keeps an account from being deleted. `keepers` are the features that hold a user's data. */
export async function blockersOf(tx, keepers, userId) {
  const blockers = [];
  for (const keeper of keepers)
    blockers.push(...((await keeper.deletionBlockers?.(tx, userId)) ?? []));
  return blockers;
}

/** Erases a user's personal data. With `forfeit` they give up balances too small to be paid out. */
export function deleteAccount({ db, clock, keepers }, user, { forfeit }) {
  return db.transaction(async (tx) => {
    // Waits for whatever is being created for this user, and keeps more from starting.
    const alive = 'SELECT 1 FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE';
    if (!(await tx.one(alive, [user.id]))) throw unauthorised();

    const blockers = await blockersOf(tx, keepers, user.id);
    if (blockers.some((blocker) => !(forfeit && blocker.forfeitable))) {
      const codes = [...new Set(blockers.map((blocker) => blocker.code))].join(', ');
      throw conflict('deletion_blocked', `The account cannot be deleted yet: ${codes}.`, {
        blockers,
      });
    }
    for (const keeper of keepers) await keeper.eraseUser?.(tx, user.id, { forfeit });
    await revokeSecrets(tx, user);
    await tx.run(
      `UPDATE users SET auth_subject = 'deleted:' || id, display_name = '', email = '',
         password_hash = NULL, operator = false, language = NULL, notify_prefs = '{}', deleted_at = $2
       WHERE id = $1`,
      [user.id, clock.now()],
    );
  });
}

// A mailed link lets its reader choose a password. For a new address that confirms it and creates
// the account, so nobody can hold a password for an address that is not theirs.
import { HOUR_MS } from '@kerbwise/rules/time';
import { hashPassword } from '../passwords.js';
import { issueSecret, revokeSecrets, spendSecret } from '../secrets.js';
import { credentialsOf, ensureUser, subjectOfEmail } from '../users.js';
import { textsIn } from './texts.js';

const LINK_LIFE_MS = HOUR_MS;

/**
 * Sends one message whether or not the address has an account, so that the page tells nobody which.
 * With a `displayName` the sender wants a new account, and without one a new password.
 */
export async function mailLink({ db, mailer, settings }, { email, displayName, language }) {
  const known = await credentialsOf(db, email);
  const kind = known ? 'reset' : displayName ? 'confirm' : 'unknown';
  const { subject, text } = textsIn(language).mail[kind];
  const paragraphs = [text];
  if (kind !== 'unknown') {
    const details = { email, displayName };
    const link = await issueSecret(db, { purpose: 'link', details, lifeMs: LINK_LIFE_MS });
    const query = new URLSearchParams({ link, ui_locales: language });
    paragraphs.push(`${settings.publicUrl}/api/auth/password?${query}`);
  }
  paragraphs.push(textsIn(language).mail.notYou);
  await mailer.sendMail({
    from: settings.mailFrom,
    to: email,
    subject,
    text: paragraphs.join('\n\n'),
  });
}

/** Sets the password and signs the account out everywhere. False if the link is used or expired. */
export async function choosePassword({ db, clock }, link, password) {
  const passwordHash = await hashPassword(password);
  return db.transaction(async (tx) => {
    const spent = await spendSecret(tx, 'link', link);
    if (!spent) return false;
    const { email, displayName = email } = spent.details;
    const user = await ensureUser(tx, {
      authSubject: subjectOfEmail(email),
      displayName,
      email,
      now: clock.now(),
    });
    await tx.run('UPDATE users SET password_hash = $2 WHERE id = $1', [user.id, passwordHash]);
    await revokeSecrets(tx, user);
    return true;
  });
}

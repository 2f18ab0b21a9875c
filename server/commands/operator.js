import { parseArgs } from 'node:util';
import { emailSchema } from '@kerbwise/rules/account';
import { ensureUser, subjectOfEmail } from '../accounts/users.js';
import { openDatabase } from '../db/index.js';
import { createLog } from '../log.js';
import { readSettings } from '../settings.js';
import { UsageError } from '../usageError.js';
import { runCommand } from './run.js';

async function grant(db, email) {
  const authSubject = subjectOfEmail(email);
  const { id } = await ensureUser(db, { authSubject, displayName: email, email, now: new Date() });
  const { hasPassword } = await db.one(
    'UPDATE users SET operator = true WHERE id = $1 RETURNING password_hash IS NOT NULL AS has_password',
    [id],
  );
  const nextStep =
    ' To choose a password, they open the console and follow "Forgot your password?".';
  return `${email} is an operator.${hasPassword ? '' : nextStep}`;
}

async function revoke(db, email) {
  const demote = 'UPDATE users SET operator = false WHERE auth_subject = $1 AND operator';
  if (!(await db.run(demote, [subjectOfEmail(email)])))
    throw new UsageError(`${email} is not an operator.`);
  return `${email} is no longer an operator.`;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' } },
  });
  const email = positionals.length === 1 && emailSchema.safeParse(positionals[0]).data;
  if (!email) throw new UsageError('Give one e-mail address: kerbwise operator [--revoke] EMAIL');

  const settings = readSettings(process.env);
  const db = await openDatabase(settings, createLog(settings));
  console.log(await (values.revoke ? revoke : grant)(db, email).finally(db.close));
});

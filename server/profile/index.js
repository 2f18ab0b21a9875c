import { accountChangeSchema } from '@kerbwise/rules/account';
import { z } from 'zod';
import { USER_COLUMNS, userSchema } from '../accounts/users.js';
import { queryFlag } from '../http/inputs.js';
import { found } from '../http/refusal.js';
import { blockersOf, deleteAccount } from './deletion.js';

const blockerSchema = z.looseObject({
  code: z.string(),
  currency: z.string().optional(),
  amountMinor: z.int().optional(),
  forfeitable: z.boolean().optional(),
});

export function createProfile(context) {
  const { db, accounts, keepers } = context;

  async function change({ user, body }) {
    const changed = await db.one(
      `UPDATE users SET display_name = coalesce($2, display_name), notify_prefs = notify_prefs || $3,
         language = CASE WHEN $4 THEN $5 ELSE language END
       WHERE id = $1 AND deleted_at IS NULL RETURNING ${USER_COLUMNS}`,
      [
        user.id,
        body.displayName,
        JSON.stringify(body.notifyPrefs ?? {}),
        'language' in body,
        body.language,
      ],
    );
    return found(changed, 'account');
  }

  return {
    routes: [
      {
        method: 'get',
        path: '/account',
        summary: 'The user',
        response: userSchema,
        handle: ({ user }) => user,
      },
      {
        method: 'patch',
        path: '/account',
        summary: 'Change name, language or notification settings',
        body: accountChangeSchema,
        response: userSchema,
        handle: change,
      },
      {
        method: 'get',
        path: '/account/blockers',
        summary: 'What keeps the account from being deleted',
        response: z.array(blockerSchema),
        handle: ({ user }) => db.transaction((tx) => blockersOf(tx, keepers, user.id)),
      },
      {
        method: 'delete',
        path: '/account',
        status: 204,
        summary: 'Delete the account. `forfeit` gives up balances under the payout minimum',
        query: z.object({ forfeit: queryFlag.default(false) }),
        refusals: { 409: ['deletion_blocked'] },
        async handle({ user, query }) {
          await deleteAccount(context, user, query);
          accounts.distrustTokens();
        },
      },
    ],
  };
}

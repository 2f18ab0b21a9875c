import nodemailer from 'nodemailer';
import { z } from 'zod';
import { dropSpentCounts } from '../http/counters.js';
import { requireSameMachine } from '../http/local.js';
import { Refusal, invalid } from '../http/refusal.js';
import { createActionLog } from './actions.js';
import { dropExpiredSecrets } from './secrets.js';
import { redeemCode } from './signIn/codes.js';
import { signInPages } from './signIn/pages.js';
import { createTokens } from './tokens.js';
import { ensureUser, userById, userSchema } from './users.js';

const MAIL_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 15_000 };

/** `fixedUsers` and `mailer` are given by the sandbox only. */
export function createAccounts(platform) {
  const { db, clock, settings, fixedUsers } = platform;
  const mailer =
    platform.mailer ?? nodemailer.createTransport({ url: settings.smtpUrl, ...MAIL_TIMEOUTS });
  const tokens = createTokens(platform);
  const actions = createActionLog(platform);

  const withToken = async (user) => ({ token: await tokens.issue(user), user });
  const signInAs = async (person) =>
    withToken(await ensureUser(db, { ...person, now: clock.now() }));

  async function signIn({ body, req, res }) {
    if (fixedUsers && body.code === undefined) {
      if (!body.operator) return signInAs(fixedUsers.driver);
      return requireSameMachine(req, res, () => signInAs(fixedUsers.operator));
    }
    if (!body.code || !body.codeVerifier) {
      throw invalid({
        code: 'Sign in on the page at /api/auth/login, then send its code and your codeVerifier',
      });
    }
    const userId = await redeemCode(db, body);
    const user = userId && (await userById(db, userId));
    if (!user)
      throw new Refusal(401, 'code_refused', 'That sign-in code is used, expired or not yours.');
    return withToken(user);
  }

  return {
    authenticate: tokens.authenticate,
    distrustTokens: tokens.distrustAll,
    recordAction: actions.record,
    signInAs,
    async sweep() {
      await dropExpiredSecrets(db);
      await dropSpentCounts(db);
    },
    routes: [
      {
        method: 'post',
        path: '/auth/sign-in',
        access: 'public',
        summary: 'Trade a one-time code for a token. In the sandbox, `{}` signs in the fixed user',
        body: z.object({
          code: z.string().max(100).optional(),
          codeVerifier: z.string().min(43).max(128).optional(),
          operator: z.boolean().optional(),
        }),
        response: z.object({ token: z.string(), user: userSchema }),
        refusals: { 401: ['code_refused'] },
        handle: signIn,
      },
      {
        method: 'post',
        path: '/auth/sign-out',
        status: 204,
        summary: 'Revoke the token',
        handle: ({ req }) => tokens.revoke(req),
      },
      ...signInPages({ ...platform, mailer }, tokens),
      actions.route,
    ],
  };
}

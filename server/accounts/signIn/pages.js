// The backend's own sign-in pages: plain forms, with no script and no cookie.
import { displayNameSchema, emailSchema, passwordSchema } from '@kerbwise/rules/account';
import { LANGUAGES } from '@kerbwise/rules/product';
import express from 'express';
import { z } from 'zod';
import { pageHeaders } from '../../http/pageHeaders.js';
import { passwordMatches } from '../passwords.js';
import { readSecret } from '../secrets.js';
import { credentialsOf } from '../users.js';
import { createAttempts } from './attempts.js';
import { isOurReturnAddress, returnWithCode } from './codes.js';
import { choosePassword, mailLink } from './links.js';
import { renderPage } from './render.js';

const language = z.enum(LANGUAGES).default('en');

const signInRequest = z.object({
  redirect_uri: z.string().max(300),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().regex(/^[\w.~-]{1,200}$/),
  ui_locales: language,
});
const linkRequest = z.object({ link: z.string().max(100), ui_locales: language });

export function signInPages(platform, tokens) {
  const { db, settings, log } = platform;
  const attempts = createAttempts(platform);
  const before = [pageHeaders(settings), express.urlencoded({ limit: '8kb' })];

  const fromOurApp = (query, req) =>
    isOurReturnAddress(query.redirect_uri, req, settings)
      ? null
      : { status: 400, problem: 'foreignReturn' };
  const LINK_SPENT = { status: 410, problem: 'linkSpent' };
  const byGoodLink = async ({ link }) => ((await readSecret(db, 'link', link)) ? null : LINK_SPENT);

  async function logIn({ email, password }, query, req) {
    if (!(await attempts.allow('password', email, req))) {
      return { status: 429, form: 'login', problem: 'tooManyAttempts' };
    }
    const known = await credentialsOf(db, email);
    if (!(await passwordMatches(password, known?.passwordHash))) {
      return { status: 403, form: 'login', problem: 'wrongPassword' };
    }
    await attempts.forgive(email);
    return { redirect: await returnWithCode(db, known.id, query) };
  }

  const sendLink = (form) => async (person, query, req) => {
    if (!(await attempts.allow('mail', person.email, req))) {
      return { status: 429, form, problem: 'tooManyAttempts' };
    }
    try {
      await mailLink(platform, { ...person, language: query.ui_locales });
    } catch (error) {
      // A mail server's message may quote the address.
      log.error({ code: error.code, responseCode: error.responseCode }, 'mail not sent');
      return { status: 503, form, problem: 'mailFailed' };
    }
    return { form: 'login', notice: 'mailSent' };
  };

  async function setPassword({ newPassword }, { link }) {
    const { details } = (await readSecret(db, 'link', link)) ?? {};
    if (!(await choosePassword(platform, link, newPassword))) return LINK_SPENT;
    await attempts.forgive(details.email);
    tokens.distrustAll();
    return { notice: 'passwordSet' };
  }

  /** The two routes of a form. `refuse` and `submit` give a page to show, or a `redirect`. */
  function formRoutes(
    form,
    { summary, fields, submit, query = signInRequest, refuse = fromOurApp },
  ) {
    async function read(request, req) {
      const typed = req.body ?? {};
      const { data, error } = z.object(fields).safeParse(typed);
      const faults = error?.issues.map((issue) => issue.path[0]);
      return {
        typed,
        ...(error ? { status: 422, form, faults } : await submit(data, request, req)),
      };
    }
    return ['get', 'post'].map((method) => ({
      method,
      path: `/auth/${form}`,
      access: 'public',
      summary: method === 'get' ? `The page to ${summary}` : `The form to ${summary}`,
      query,
      before,
      accepts: method === 'post' && 'application/x-www-form-urlencoded',
      produces: 'text/html',
      async handle({ query: request, req, res }) {
        const page =
          (await refuse(request, req)) ?? (method === 'get' ? { form } : await read(request, req));
        if (page.redirect) return res.redirect(303, page.redirect);
        res.status(page.status ?? 200);
        return renderPage(request, page);
      },
    }));
  }

  return [
    ...formRoutes('login', {
      summary: 'sign in',
      fields: { email: emailSchema, password: z.string().min(1).max(200) },
      submit: logIn,
    }),
    ...formRoutes('register', {
      summary: 'create an account',
      fields: { displayName: displayNameSchema, email: emailSchema },
      submit: sendLink('register'),
    }),
    ...formRoutes('forgot', {
      summary: 'ask for a new password',
      fields: { email: emailSchema },
      submit: sendLink('forgot'),
    }),
    ...formRoutes('password', {
      summary: 'choose a password',
      query: linkRequest,
      refuse: byGoodLink,
      fields: { newPassword: passwordSchema },
      submit: setPassword,
    }),
  ];
}

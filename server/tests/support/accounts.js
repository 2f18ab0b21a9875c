import { createHash, randomBytes } from 'node:crypto';
import { RETURN_ADDRESSES } from '@kerbwise/rules/account';

const FORM = { 'content-type': 'application/x-www-form-urlencoded' };

/** The link in a mail, as a path below /api. */
export const linkIn = (mail) => /\/api(\/auth\/password\S+)/.exec(mail.text)?.[1];

export const submitForm = (api, path, fields) =>
  api.post(path, new URLSearchParams(fields).toString(), FORM);

/** One visit to the sign-in pages, as the phone app starts it. */
export function signInVisit(api, request) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: RETURN_ADDRESSES.phone,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    state: 'visit-1',
    ...request,
  });
  const submit = (form, fields) => submitForm(api, `/auth/${form}?${query}`, fields);
  return {
    submit,
    open: (form) => api.get(`/auth/${form}?${query}`),
    /** What the app sends to `/auth/sign-in` after the page has returned to it. */
    async logIn(email, password) {
      const { headers } = await submit('login', { email, password });
      return { code: new URL(headers.get('location')).searchParams.get('code'), codeVerifier };
    },
  };
}

/** Creates and confirms an account, and gives its `{token, user}`. */
export async function signUp(api, newestMail, { displayName, email, password }) {
  const visit = signInVisit(api);
  await visit.submit('register', { displayName, email });
  await submitForm(api, linkIn(await newestMail()), { newPassword: password });
  return api.ok.post('/auth/sign-in', await visit.logIn(email, password));
}

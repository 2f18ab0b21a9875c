// Signing in: on the backend's own page, which returns a one-time code bound to this tab by PKCE.
import { RETURN_ADDRESSES } from '@kerbwise/rules/account';
import i18next from 'i18next';
import { api } from '../../api/client.js';
import { storeToken } from '../../api/token.js';

const VISIT_KEY = 'console.signInVisit';

const base64url = (bytes) =>
  btoa(String.fromCharCode(...new Uint8Array(bytes)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

const randomText = () => base64url(crypto.getRandomValues(new Uint8Array(32)));

async function tradeForToken(proof) {
  const { token } = await api.post('/auth/sign-in', proof);
  storeToken(token);
}

async function leaveForSignInPage() {
  // Browsers offer no SHA-256 to a page that came over plain HTTP.
  if (!isSecureContext) throw new Error(i18next.t('account:signIn.needsHttps'));
  const from = location.pathname + location.search;
  const visit = { codeVerifier: randomText(), state: randomText(), from };
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(visit.codeVerifier),
  );
  const query = new URLSearchParams({
    redirect_uri: location.origin + RETURN_ADDRESSES.console,
    code_challenge: base64url(digest),
    code_challenge_method: 'S256',
    state: visit.state,
  });
  sessionStorage.setItem(VISIT_KEY, JSON.stringify(visit));
  location.assign(`/api/auth/login?${query}`);
}

export async function beginSignIn() {
  const { signIn } = await api.get('/health/config');
  await (signIn === 'password' ? leaveForSignInPage() : tradeForToken({ operator: true }));
}

/**
 * If the sign-in page has just returned here, trades its code and puts back the address that the
 * operator had asked for. Gives a message if that failed.
 */
export async function finishSignIn() {
  if (location.pathname !== RETURN_ADDRESSES.console) return null;
  const answer = new URLSearchParams(location.search);
  const visit = JSON.parse(sessionStorage.getItem(VISIT_KEY));
  sessionStorage.removeItem(VISIT_KEY);
  history.replaceState(null, '', visit?.from ?? import.meta.env.BASE_URL);

  const code = answer.get('code');
  if (!code || !visit || visit.state !== answer.get('state')) {
    return i18next.t('account:signIn.notStartedHere');
  }
  return tradeForToken({ code, codeVerifier: visit.codeVerifier }).catch((error) => error.message);
}

// The one-time code that the sign-in page returns to the app, bound to it by PKCE (RFC 7636).
import { RETURN_ADDRESSES } from '@kerbwise/rules/account';
import { MINUTE_MS } from '@kerbwise/rules/time';
import { isSameMachine } from '../../http/local.js';
import { hashOf, issueSecret, spendSecret } from '../secrets.js';

const CODE_LIFE_MS = 2 * MINUTE_MS;

/** Only the exact addresses of our own apps may receive a code. */
export function isOurReturnAddress(address, req, { publicUrl, sandbox }) {
  // The sandbox is opened as localhost as often as 127.0.0.1.
  const origins =
    sandbox && isSameMachine(req) ? [publicUrl, `http://${req.headers.host}`] : [publicUrl];
  return origins.some((origin) =>
    Object.values(RETURN_ADDRESSES).some((ours) => new URL(ours, origin).href === address),
  );
}

/** The address that takes a signed-in user back to the app that sent them. */
export async function returnWithCode(db, userId, request) {
  const details = { challenge: request.code_challenge };
  const code = await issueSecret(db, { purpose: 'code', userId, details, lifeMs: CODE_LIFE_MS });
  return `${request.redirect_uri}?${new URLSearchParams({ code, state: request.state })}`;
}

/** The id of the user that a code stands for, if the verifier fits. A wrong one spends it too. */
export async function redeemCode(db, { code, codeVerifier }) {
  const spent = await spendSecret(db, 'code', code);
  return spent?.details.challenge === hashOf(codeVerifier).toString('base64url') && spent.userId;
}

import { RETURN_ADDRESSES } from '@kerbwise/rules/account';
import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { AuthRequest } from 'expo-auth-session';
import { Platform } from 'react-native';
import { i18n } from '../utils/i18n';
import { ApiError, SERVER_URL, api } from './client';
import { getServerConfig } from './service';

const RETURN_ADDRESS =
  Platform.OS === 'web' ? SERVER_URL + RETURN_ADDRESSES.web : RETURN_ADDRESSES.phone;

/** Opens the server's sign-in page. Gives its one-time code, or null if the page was closed. */
async function askForCode() {
  // The request makes and checks the `state`, and uses PKCE with S256.
  const request = new AuthRequest({
    clientId: PRODUCT_NAME,
    redirectUri: RETURN_ADDRESS,
    extraParams: { ui_locales: i18n.language },
  });
  const { type, params } = await request.promptAsync({
    authorizationEndpoint: `${SERVER_URL}/api/auth/login`,
  });
  if (type === 'error') throw new ApiError('code_refused');
  return type === 'success' ? { code: params.code, codeVerifier: request.codeVerifier } : null;
}

/** Gives `{token, user}`, or null if the user backed out. */
export async function obtainToken() {
  const { signIn } = await getServerConfig();
  const proof = signIn === 'password' ? await askForCode() : {};
  return proof && api.post('/auth/sign-in', proof);
}

export const revokeToken = () => api.post('/auth/sign-out');

export const getAccount = () => api.get('/account');

export const changeAccount = (change) => api.patch('/account', change);

export const getDeletionBlockers = () => api.get('/account/blockers');

export const deleteAccount = (forfeit) => api.delete('/account', { params: { forfeit } });

import { api } from '../../api/client.js';

/** Signs in, and gives the bearer token. */
export async function obtainToken() {
  const { token } = await api.post('/auth/sign-in', { operator: true });
  return token;
}

import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { obtainToken } from '../../api/account';
import { USER, stubBackend } from '../support/backend';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const granted = { token: 'new', user: USER };
let backend;

beforeEach(() => {
  backend = stubBackend({
    'GET /health/config': { signIn: 'password' },
    'POST /auth/sign-in': granted,
  });
});

const returnWith = (state) => ({
  type: 'success',
  url: `kerbwise://signed-in?code=once&state=${state}`,
});

test('the phone trades the code together with the verifier of its challenge', async () => {
  let asked;
  openAuthSessionAsync.mockImplementation(async (url) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    return returnWith(asked.state);
  });
  expect(await obtainToken()).toEqual(granted);
  const [{ body }] = backend.callsTo('POST /auth/sign-in');
  expect(body.code).toBe('once');
  expect(asked).toMatchObject({
    redirect_uri: 'kerbwise://signed-in',
    ui_locales: 'en',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(body.codeVerifier).digest('base64url'),
  });
});

test('nothing is traded after closing the page, or for the code of another visit', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await obtainToken()).toBeNull();
  openAuthSessionAsync.mockResolvedValue(returnWith('another'));
  await expect(obtainToken()).rejects.toMatchObject({ code: 'code_refused' });
  expect(backend.callsTo('POST /auth/sign-in')).toEqual([]);
});

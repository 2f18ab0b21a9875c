import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { linkIn, signInVisit, signUp, submitForm } from '../support/accounts.js';
import { assertRefused, clientFor } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ SANDBOX_SIGN_IN: 'password' });
after(server.close);

const { api, db } = server;
const password = 'ten letters or more';
const newestMail = async () => (await api.ok.get('/sandbox/inbox'))[0];
const expire = (purpose) =>
  db.run('UPDATE secrets SET expires_at = now() WHERE purpose = $1', [purpose]);

async function newAccount(email) {
  const { token, user } = await signUp(api, newestMail, {
    displayName: 'New driver',
    email,
    password,
  });
  return { ...clientFor(server.url, token), user };
}

test('an account exists once its address is confirmed, however the address is typed', async () => {
  const visit = signInVisit(api);
  await visit.submit('register', { displayName: 'First', email: ' First@Example.org ' });
  assert.equal((await visit.submit('login', { email: 'first@example.org', password })).status, 403);

  await submitForm(api, linkIn(await newestMail()), { newPassword: password });
  const { user } = await api.ok.post(
    '/auth/sign-in',
    await visit.logIn('FIRST@example.org', password),
  );
  assert.deepEqual(
    [user.displayName, user.email, user.operator],
    ['First', 'first@example.org', false],
  );
});

test('the fixed users are gone when passwords are on', async () => {
  assertRefused(await api.post('/auth/sign-in', {}), 422, 'invalid_input');
  assertRefused(await api.post('/auth/sign-in', { operator: true }), 422, 'invalid_input');
});

test('a used or expired code, or one with a wrong verifier, is refused', async () => {
  await newAccount('codes@example.org');
  const logIn = () => signInVisit(api).logIn('codes@example.org', password);

  const used = await logIn();
  await api.ok.post('/auth/sign-in', used);
  assertRefused(await api.post('/auth/sign-in', used), 401, 'code_refused');

  const foreign = { ...(await logIn()), codeVerifier: used.codeVerifier };
  assertRefused(await api.post('/auth/sign-in', foreign), 401, 'code_refused');

  const expired = await logIn();
  await expire('code');
  assertRefused(await api.post('/auth/sign-in', expired), 401, 'code_refused');
});

test('a foreign return address gets neither a form nor a code', async () => {
  await newAccount('return@example.org');
  const foreign = [
    'https://app.example/signed-in',
    `${server.url}/signed-in/..`,
    'other://signed-in',
  ];
  for (const address of foreign) {
    const visit = signInVisit(api, { redirect_uri: address });
    assert.doesNotMatch((await visit.open('login')).body, /<form/);
    const answer = await visit.submit('login', { email: 'return@example.org', password });
    assert.deepEqual([answer.status, answer.headers.get('location')], [400, null]);
  }
});

test('a revoked or expired token is refused', async () => {
  const revoked = await newAccount('revoked@example.org');
  await revoked.ok.post('/auth/sign-out');
  assertRefused(await revoked.get('/account'), 401, 'unauthorised');

  const expired = await newAccount('expired@example.org');
  await expire('token');
  assertRefused(await expired.get('/account'), 401, 'unauthorised');
});

test('a reset works once, replaces the password and signs out everywhere', async () => {
  const email = 'reset@example.org';
  const account = await newAccount(email);
  const visit = signInVisit(api);
  await visit.submit('forgot', { email });
  const link = linkIn(await newestMail());

  assert.equal((await submitForm(api, link, { newPassword: 'short' })).status, 422);
  assert.equal((await submitForm(api, link, { newPassword: 'another long one' })).status, 200);
  assert.equal((await submitForm(api, link, { newPassword: 'yet another one' })).status, 410);

  assertRefused(await account.get('/account'), 401, 'unauthorised');
  assert.equal((await visit.submit('login', { email, password })).status, 403);
  const { user } = await api.ok.post('/auth/sign-in', await visit.logIn(email, 'another long one'));
  assert.equal(user.id, account.user.id);
});

test('the pages do not tell who has an account', async () => {
  await newAccount('known@example.org');
  const visit = signInVisit(api);
  for (const form of ['forgot', 'login']) {
    const page = async (email) =>
      (await visit.submit(form, { email, password: 'wrong' })).body.replace(email, '');
    assert.equal(await page('known@example.org'), await page('unknown@example.org'));
  }
  assert.equal(linkIn(await newestMail()), undefined);
});

test('the eleventh wrong password is not tried, until the owner resets it', async () => {
  const email = 'attempts@example.org';
  await newAccount(email);
  const visit = signInVisit(api);
  await Promise.all(
    Array.from({ length: 10 }, () => visit.submit('login', { email, password: 'wrong' })),
  );
  assert.equal((await visit.submit('login', { email, password })).status, 429);

  await visit.submit('forgot', { email });
  await submitForm(api, linkIn(await newestMail()), { newPassword: password });
  assert.equal((await visit.submit('login', { email, password })).status, 303);
});

test('what was typed comes back as text, in the language of the app', async () => {
  const visit = signInVisit(api, { ui_locales: 'de' });
  const { body } = await visit.submit('register', { displayName: '"><b>x</b>', email: 'none' });
  assert.match(body, /value="&quot;&gt;&lt;b&gt;x&lt;\/b&gt;"/);
  assert.match(body, /vollständige E-Mail-Adresse/);
});

test('a change to the profile leaves the other settings as they were', async () => {
  const account = await server.newUser();
  await account.ok.patch('/account', { language: 'sv', notifyPrefs: { reminders: false } });
  const { displayName, language, notifyPrefs } = await account.ok.patch('/account', {
    displayName: ' Renamed ',
    operator: true,
  });
  assert.deepEqual([displayName, language], ['Renamed', 'sv']);
  assert.deepEqual(notifyPrefs, { reminders: false, hostNews: true });
  assertRefused(await account.get('/operator/actions'), 403, 'forbidden');
});

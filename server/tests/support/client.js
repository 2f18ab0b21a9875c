import assert from 'node:assert/strict';

const isRaw = (body) =>
  body instanceof FormData || body instanceof Buffer || typeof body === 'string';

/**
 * Calls the API over HTTP. `get`, `post`, `put`, `patch` and `delete` take `(path, body, headers)`
 * and give `{status, body, headers}`. The same under `ok` insist on success and give the body.
 */
export function clientFor(url, token) {
  async function call(method, path, body, headers) {
    const json = body !== undefined && !isRaw(body);
    const answer = await fetch(`${url}/api${path}`, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    const type = answer.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await answer.arrayBuffer());
    const content = type.startsWith('image/') ? bytes : bytes.toString();
    const parsed = type.includes('json') && content ? JSON.parse(content) : content;
    return { status: answer.status, headers: answer.headers, body: parsed };
  }

  const client = { token, ok: {} };
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client[method] = (...request) => call(method, ...request);
    client.ok[method] = async (path, ...rest) => {
      const { status, body } = await call(method, path, ...rest);
      assert.ok(status < 300, `${method} ${path} answered ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}

/** The sandbox's controls for a running server. `api` calls it with no token. */
export function controlsFor(url) {
  const api = clientFor(url);
  async function newUser(name = 'Driver', { operator } = {}) {
    const { token, user } = await api.ok.post('/sandbox/users', { name, operator });
    return { ...clientFor(url, token), user };
  }
  return {
    api,
    newUser,
    newOperator: () => newUser('Operator', { operator: true }),
    setClock: (now) => api.ok.put('/sandbox/clock', { now }),
  };
}

export function assertRefused(answer, status, code) {
  assert.deepEqual([answer.status, answer.body.code], [status, code], JSON.stringify(answer.body));
}

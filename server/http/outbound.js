import { request } from 'undici';

const MAX_ANSWER_BYTES = 20 * 1024 * 1024;

/** A call whose outcome is not known: it timed out, could not connect or was answered with garbage. */
export class NoAnswer extends Error {}

async function readJson(stream) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of stream) {
    bytes += chunk.length;
    if (bytes > MAX_ANSWER_BYTES) throw new Error('The answer is too large');
    chunks.push(chunk);
  }
  return bytes > 0 ? JSON.parse(Buffer.concat(chunks)) : null;
}

/** Calls a partner or the gateway. Gives `{status, body}` below 500, and else throws `NoAnswer`. */
export async function callJson(url, { method = 'POST', key, headers, body, timeoutMs }) {
  try {
    const answer = await request(url, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${key}`, ...headers },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const json = await readJson(answer.body);
    if (answer.statusCode >= 500) throw new Error(`Status ${answer.statusCode}`);
    return { status: answer.statusCode, body: json };
  } catch (cause) {
    throw new NoAnswer(cause instanceof SyntaxError ? 'The answer is not JSON' : cause.message, {
      cause,
    });
  }
}

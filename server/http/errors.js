import { Refusal } from './refusal.js';

// Connection faults, shutdowns, deadlocks and serialisation failures, which a retry can get past.
const PASSING_CODES = /^(08|57P|53300|40001|40P01|ECONN|EPIPE|ETIMEDOUT)/;
const PASSING_MESSAGES =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') {
    return new Refusal(413, 'too_large', `The request is over the limit of ${error.limit} bytes.`);
  }
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, 'malformed_request', 'The body is not a JSON object.');
  }
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, 'malformed_request', 'The request cannot be read.');
  }
  if (PASSING_CODES.test(error.code) || PASSING_MESSAGES.test(error.message)) {
    return new Refusal(503, 'unavailable', 'The service is briefly unavailable. Try again.');
  }
  return new Refusal(500, 'internal_error', 'Something went wrong on our side.');
}

/** Gives every failure the one error shape. */
export const answerErrors = (log) => (error, req, res, next) => {
  const refusal = toRefusal(error);
  if (refusal.status >= 500 && refusal !== error) log.error({ err: error }, 'request failed');
  if (res.headersSent) return next(error);
  res
    .status(refusal.status)
    .type('json')
    .json({ code: refusal.code, message: refusal.message, ...refusal.extra });
};

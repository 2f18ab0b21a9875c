import pino from 'pino';

// Database errors quote the values of a row in their other fields, so only these are kept.
export const describeError = ({ name, message, code, stack }) => ({ name, message, code, stack });

/** JSON lines on standard output. Log ids and counts, never names, plates, positions or tokens. */
export const createLog = ({ logLevel }) =>
  pino({ level: logLevel, base: undefined, serializers: { err: describeError } });

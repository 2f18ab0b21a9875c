/** An answer of "no", sent as `{code, message, ...extra}`. The app translates it by its code. */
export class Refusal extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

/** Also the answer for somebody else's record. */
export const notFound = (what) => new Refusal(404, 'not_found', `There is no such ${what}.`);

export const unauthorised = () => new Refusal(401, 'unauthorised', 'Sign in first.');

export const conflict = (code, message, extra) => new Refusal(409, code, message, extra);

/** A 422 from `{field: 'what is wrong with it'}`. */
export function invalid(fields, code = 'invalid_input') {
  const faults = Object.entries(fields).map(([field, fault]) => `${field}: ${fault}`);
  return new Refusal(422, code, faults.join('; '), { fields });
}

/** The record, or a 404 if there is none. */
export function found(record, what) {
  if (!record) throw notFound(what);
  return record;
}

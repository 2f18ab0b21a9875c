import { idSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';

export const idParams = z.object({ id: idSchema });

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export const queryNumber = (schema) =>
  z.preprocess((text) => (typeof text === 'string' && text.trim() ? Number(text) : text), schema);

/** `true`, `false`, `1` or `0` in a query string. */
export const queryFlag = z.stringbool();

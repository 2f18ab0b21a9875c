import { z } from 'zod';
import { LANGUAGES } from './product.js';
import { textSchema } from './schemas.js';

export const MIN_PASSWORD_LENGTH = 10;

/** Where the sign-in page returns to: the phone app, the app in a browser, and the console. */
export const RETURN_ADDRESSES = {
  phone: 'kerbwise://signed-in',
  web: '/signed-in',
  console: '/console/signed-in',
};

export const displayNameSchema = textSchema(80);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);

export const accountChangeSchema = z.object({
  displayName: displayNameSchema.optional(),
  language: z.enum(LANGUAGES).nullable().optional(),
  notifyPrefs: z.object({ reminders: z.boolean(), hostNews: z.boolean() }).partial().optional(),
});

import { readFileSync } from 'node:fs';
import { MIN_PASSWORD_LENGTH } from '@kerbwise/rules/account';
import { LANGUAGES, PRODUCT_NAME } from '@kerbwise/rules/product';

const read = (language) =>
  JSON.parse(
    readFileSync(new URL(`locales/${language}.json`, import.meta.url), 'utf8')
      .replaceAll('{{product}}', PRODUCT_NAME)
      .replaceAll('{{min}}', MIN_PASSWORD_LENGTH),
  );

const TEXTS = Object.fromEntries(LANGUAGES.map((language) => [language, read(language)]));

/** The words of the sign-in pages and their mails. */
export const textsIn = (language) => TEXTS[language];

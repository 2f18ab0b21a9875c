import { LANGUAGES } from '@kerbwise/rules/product';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import resources from '../locales';

const USUAL_LOCALES = { en: 'en-GB', de: 'de-DE', fr: 'fr-FR', es: 'es-ES', sv: 'sv-SE' };
const phoneLocale = Intl.DateTimeFormat().resolvedOptions().locale;
const phoneLanguage = phoneLocale.slice(0, 2);

export const phoneRegion = /-([A-Z]{2})\b/.exec(phoneLocale)?.[1];

export const NAMESPACES = Object.keys(resources.en);

/** The account's language, else the phone's, else English. */
export const languageFor = (user) =>
  [user?.language, phoneLanguage].find((language) => LANGUAGES.includes(language)) ?? 'en';

/** The locale for numbers and dates: the phone's own if it speaks that language. */
export const localeFor = (language) =>
  language === phoneLanguage && phoneRegion
    ? `${language}-${phoneRegion}`
    : USUAL_LOCALES[language];

export const i18n = i18next.createInstance();
i18n.use(initReactI18next).init({
  resources,
  lng: languageFor(null),
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** A failure in the user's words, by its code. `namespace` is asked before the others. */
export function errorText(error, { namespace = 'common', values } = {}) {
  const key = `refusals.${error?.code}`;
  const ns = [namespace, ...NAMESPACES].find((name) => i18n.getResource('en', name, key));
  return ns ? i18n.t(key, { ns, replace: values }) : i18n.t('refusals.internal_error');
}

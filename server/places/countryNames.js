import { COUNTRIES, COUNTRY_CODES } from '@kerbwise/rules/countries';
import { plainKey, wordsOf } from './spelling.js';

const NEAR = { en: 'near', de: 'bei', fr: 'près de', es: 'cerca de', sv: 'nära' };
export const LANGUAGES = Object.keys(NEAR);

const regions = Object.fromEntries(
  LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);

export const countryName = (code, language) => regions[language].of(code);

export const nearText = (city, language) => `${NEAR[language]} ${city}`;

const SPOKEN_NAMES = { GB: 'UK England Scotland Wales', NL: 'Holland', TR: 'Turkey' };

function namesOf(code) {
  const { language } = new Intl.Locale('und', { region: code }).maximize();
  return [
    COUNTRIES[code].name,
    new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code),
    ...LANGUAGES.map((each) => countryName(code, each)),
    ...(SPOKEN_NAMES[code]?.split(' ') ?? []),
  ];
}

let codesByKey;

/** The code of the country that these words name, in its own language or one of the app's. */
export function countryNamed(words) {
  codesByKey ??= new Map(
    COUNTRY_CODES.flatMap((code) => namesOf(code).map((name) => [plainKey(wordsOf(name)), code])),
  );
  return codesByKey.get(plainKey(words));
}

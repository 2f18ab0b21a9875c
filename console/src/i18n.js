import { PRODUCT_NAME } from '@kerbwise/rules/product';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

// Each file in locales/ is a namespace.
const files = import.meta.glob('./locales/*.json', { eager: true, import: 'default' });
const en = Object.fromEntries(
  Object.entries(files).map(([file, texts]) => [file.match(/(\w+)\.json$/)[1], texts]),
);

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  fallbackNS: 'common',
  // React escapes what it renders.
  interpolation: { escapeValue: false, defaultVariables: { product: PRODUCT_NAME } },
});

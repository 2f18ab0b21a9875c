/** The product's name, wherever a person reads it. */
export const PRODUCT_NAME = 'Kerbwise';

/** The languages of the app. */
export const LANGUAGES = ['en', 'de', 'fr', 'es', 'sv'];

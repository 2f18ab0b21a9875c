import { fileURLToPath } from 'node:url';
import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { Eta } from 'eta';
import { textsIn } from './texts.js';

const eta = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)), cache: true });

const NAME = { name: 'displayName', type: 'text', autocomplete: 'name' };
const EMAIL = { name: 'email', type: 'email', autocomplete: 'username' };
const PASSWORD = { name: 'password', type: 'password', autocomplete: 'current-password' };
const NEW_PASSWORD = { name: 'newPassword', type: 'password', autocomplete: 'new-password' };

const FORMS = {
  login: { fields: [EMAIL, PASSWORD], links: ['register', 'forgot'] },
  register: { fields: [NAME, EMAIL], links: ['login'] },
  forgot: { fields: [EMAIL], links: ['login'] },
  password: { fields: [NEW_PASSWORD], links: [] },
};

/**
 * A page: the named `form` with what was `typed` and the `faults` among its fields, and a `notice`
 * or `problem` above it. `query` is what the pages hand on from one to the next.
 */
export function renderPage(query, { form, notice, problem, typed = {}, faults = [] }) {
  return eta.render('page', {
    ...FORMS[form],
    form,
    notice,
    problem,
    typed,
    faults,
    product: PRODUCT_NAME,
    language: query.ui_locales,
    text: textsIn(query.ui_locales),
    search: new URLSearchParams(query).toString(),
  });
}

import {
  bankAccountSchema,
  bankCountry,
  ibanFault,
  ibanLength,
  mayNeedBic,
  printIban,
  tidyIban,
} from '@kerbwise/rules/iban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const fieldsOf = (account) => ({
  holder: account?.holder ?? '',
  iban: printIban(account?.iban ?? ''),
  // Until one is chosen, the country follows the IBAN.
  country: account?.country,
  bic: null,
  town: account?.town ?? '',
});

/** The bank account as typed. A field's fault shows once it was left, or saving was tried. */
export function useBankForm(saved) {
  const { t } = useTranslation('earnings');
  const [initial] = useState(() => fieldsOf(saved));
  const [typed, setTyped] = useState(initial);
  const [checked, setChecked] = useState({});

  const iban = tidyIban(typed.iban);
  const asksBic = mayNeedBic(iban);
  const country = typed.country ?? bankCountry(iban)?.code;
  // The saved BIC belongs to the saved IBAN, and is not carried over to another.
  const bic = typed.bic ?? (iban === saved?.iban ? saved.bic : null) ?? '';
  const values = { ...typed, country, bic, ...(!asksBic && { bic: '', town: '' }) };
  const { data, error } = bankAccountSchema.safeParse(values);

  function faultOf(name) {
    const atFault = error?.issues.some((issue) => issue.path[0] === name);
    if (!atFault || !(checked.all || checked[name])) return undefined;
    if (name !== 'iban') return t(`bank.faults.${name}`);
    return t(`bank.ibanFaults.${ibanFault(iban)}`, { due: ibanLength(iban), typed: iban.length });
  }

  const set = (name, value) => setTyped((before) => ({ ...before, [name]: value }));

  function leave(name) {
    if (!typed[name]) return;
    setChecked((before) => ({ ...before, [name]: true }));
    if (name === 'iban') set('iban', printIban(iban));
  }

  return {
    asksBic,
    unsaved: Object.keys(typed).some((name) => typed[name] !== initial[name]),
    replacesIban: Boolean(saved) && !ibanFault(iban) && iban !== saved.iban,
    /** Props for the text field of that name. */
    text: (name) => ({
      value: values[name],
      error: faultOf(name),
      onChangeText: (text) => set(name, text),
      onBlur: () => leave(name),
    }),
    country: { value: country, onChange: (code) => set('country', code) },
    /** Shows every fault, and gives the account if there is none. */
    check() {
      setChecked({ all: true });
      return data;
    },
  };
}

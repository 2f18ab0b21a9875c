import { bankAccountSchema } from '@kerbwise/rules/iban';
import { textSchema } from '@kerbwise/rules/schemas';
import { conflict } from '../../http/refusal.js';

const schema = bankAccountSchema.extend({ town: textSchema(35) });
const SETTING_NAMES = {
  holder: 'PAYOUT_DEBTOR_NAME',
  iban: 'PAYOUT_DEBTOR_IBAN',
  bic: 'PAYOUT_DEBTOR_BIC',
  town: 'PAYOUT_DEBTOR_TOWN',
  country: 'PAYOUT_DEBTOR_COUNTRY',
};

/** The operator's own account, from which payouts are made. */
export function readDebtor(settings) {
  const given = {
    holder: settings.payoutDebtorName,
    iban: settings.payoutDebtorIban,
    bic: settings.payoutDebtorBic,
    town: settings.payoutDebtorTown,
    country: settings.payoutDebtorCountry,
  };
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const faults = error.issues.map(
    ({ path: [field], message }) =>
      `${SETTING_NAMES[field]}: ${given[field] ? message : 'Not set'}`,
  );
  throw conflict(
    'debtor_not_set',
    `A bank file needs the paying account in the server's settings. ${faults.join('. ')}.`,
  );
}

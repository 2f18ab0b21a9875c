import { decimalText } from '@kerbwise/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../api/client.js';
import { Field, Form } from '../../components/index.js';
import { money } from '../../format.js';

export function RefundForm({ session, onDone }) {
  const { t } = useTranslation('sessions');
  // One key for as long as the form is open, so that sending it again refunds nothing twice.
  const [{ key, mostMinor }] = useState(() => ({
    key: crypto.getRandomValues(new Uint32Array(4)).join('-'),
    mostMinor: session.amountMinor,
  }));
  const { id, currency } = session;
  const range = t('refund.range', { least: money(1, currency), most: money(mostMinor, currency) });
  return (
    <Form
      action={(values) =>
        api.post(`/operator/sessions/${id}/refunds`, values, {
          headers: { 'Idempotency-Key': key },
        })
      }
      schema={z.object({ amountMinor: z.number().min(1, range).max(mostMinor, range) })}
      submitLabel={t('refund.submit')}
      onDone={onDone}
    >
      <Field
        name="amountMinor"
        type="money"
        currency={currency}
        label={t('refund.amount', { currency })}
        hint={session.spaceId && t('refund.hostHint')}
        defaultValue={decimalText(mostMinor, currency)}
      />
      <Field name="reason" type="textarea" label={t('refund.reason')} maxLength={500} />
    </Form>
  );
}

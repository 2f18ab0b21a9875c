import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { Button, DialogButton, Field, Figures, Form, Message } from '../../components/index.js';
import { count } from '../../format.js';

const COUNTED = ['sent', 'failed', 'waiting', 'unchanged'];

const upload = ({ report }) =>
  api.post('/operator/payout-reports', report, { headers: { 'Content-Type': 'application/xml' } });

function ReportForm({ onDone }) {
  const { t } = useTranslation('payouts');
  const [outcome, setOutcome] = useState();
  if (!outcome) {
    return (
      <Form action={upload} submitLabel={t('report.confirm')} onDone={setOutcome}>
        <Field name="report" type="file" label={t('report.file')} hint={t('report.hint')} />
      </Form>
    );
  }
  return (
    <>
      <Message tone="good">{t('report.read', { currency: outcome.currency })}</Message>
      <Figures
        items={COUNTED.map((key) => ({ label: t(`report.${key}`), value: count(outcome[key]) }))}
      />
      {outcome.conflicts.map(({ payoutId, holder, result }) => (
        <Message key={payoutId} tone="bad">
          {t(`report.conflict.${result}`, { holder })}
        </Message>
      ))}
      <div className="row">
        <Button kind="primary" autoFocus onClick={onDone}>
          {t('report.done')}
        </Button>
      </div>
    </>
  );
}

export function ReportButton() {
  const { t } = useTranslation('payouts');
  return (
    <DialogButton label={t('report.label')}>
      {(close) => <ReportForm onDone={close} />}
    </DialogButton>
  );
}

import { printIban } from '@kerbwise/rules/iban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { DialogButton, Facts, Field, Form, Message } from '../../components/index.js';
import { dateTime, money } from '../../format.js';
import { ConfirmButton } from './ConfirmButton.jsx';

const pathOf = (payout, change) => `/operator/payouts/${payout.id}/${change}`;
const accountText = ({ holder, iban }) => `${holder}\n${printIban(iban)}`;

function ReleaseForm({ payout, onDone }) {
  const { t } = useTranslation('payouts');
  // Kept as it was when the dialog opened, so that a further change is refused and not waved through.
  const [account] = useState(payout.newAccount);
  return (
    <Form
      action={() => api.post(pathOf(payout, 'release'), { iban: account.iban })}
      submitLabel={t('release.confirm')}
      onDone={onDone}
    >
      <p>{t('release.explain')}</p>
      <Facts
        items={[
          { label: t('columns.host'), value: `${payout.hostName}\n${payout.hostEmail}` },
          { label: t('release.changed'), value: dateTime(account.savedAt) },
          { label: t('release.old'), value: accountText(payout) },
          { label: t('release.new'), value: accountText(account) },
        ]}
      />
    </Form>
  );
}

export function PayoutActions({ payout }) {
  const { t } = useTranslation('payouts');
  const named = { amount: money(payout.amountMinor, payout.currency), holder: payout.holder };
  const reason = <Field name="reason" label={t('reason')} hint={t('reasonHint')} maxLength={500} />;

  if (payout.state === 'failed' || payout.returnedAt) return null;
  if (payout.state === 'sent') {
    return (
      <ConfirmButton label={t('returned.label')} path={pathOf(payout, 'returned')}>
        <p>{t('returned.explain', named)}</p>
        {reason}
      </ConfirmButton>
    );
  }
  return (
    <div className="row unbroken">
      {payout.held && !payout.fileId ? (
        <DialogButton kind="primary" label={t('release.label')}>
          {(close) => <ReleaseForm payout={payout} onDone={close} />}
        </DialogButton>
      ) : (
        <ConfirmButton label={t('sent.label')} path={pathOf(payout, 'sent')}>
          <p>{t('sent.explain', named)}</p>
          {!payout.fileId && <Message tone="warning">{t('sent.inNoFile')}</Message>}
        </ConfirmButton>
      )}
      <ConfirmButton kind="danger" label={t('failed.label')} path={pathOf(payout, 'failed')}>
        <p>{t('failed.explain', named)}</p>
        {payout.fileId && <Message tone="warning">{t('failed.inFile')}</Message>}
        {reason}
      </ConfirmButton>
    </div>
  );
}

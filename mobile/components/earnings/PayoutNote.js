import { payoutStatus } from '@kerbwise/rules/payout';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { STATUS_LOOKS, shortIban } from '../../utils/earnings/payouts';
import { Button, Note, Text } from '../kit';

/** Where a payout stands and what happens next. One that went wrong leads to the bank account. */
export function PayoutNote({ payout, onOpenAccount }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const status = payoutStatus(payout);
  const { failureCode: code, failureReason } = payout;
  const reason = code ? t([`bankCodes.${code}`, 'bankCodes.other'], { code }) : failureReason;
  const values = {
    date: payout.sentAt && format.date(payout.sentAt),
    amount: format.money(payout.amountMinor, payout.currency),
    account: shortIban(payout.iban),
  };
  return (
    <Note
      {...STATUS_LOOKS[status]}
      title={t(`status.${status}`, values)}
      message={t(`explain.${status}`, values)}
    >
      {Boolean(reason) && <Text>{t('explain.reason', { reason })}</Text>}
      {STATUS_LOOKS[status].tone === 'red' && (
        <Button compact variant="secondary" label={t('bank.check')} onPress={onOpenAccount} />
      )}
    </Note>
  );
}

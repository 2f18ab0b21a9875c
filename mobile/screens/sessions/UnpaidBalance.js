import { useTranslation } from 'react-i18next';
import { Button, Note, Text } from '../../components/kit';
import { useUnpaidBalance } from '../../hooks/sessions/useSessions';
import { useFormat } from '../../hooks/useFormat';
import { errorText } from '../../utils/i18n';

/** What the driver still owes, with the way to pay it. Nothing when they owe nothing. */
export function UnpaidBalance() {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { unpaid, payment } = useUnpaidBalance();
  if (unpaid.length === 0) return null;
  const amount = unpaid
    .map(({ amountMinor, currency }) => format.money(amountMinor, currency))
    .join(' + ');
  return (
    <Note tone="amber" title={t('balance.title', { amount })} message={t('balance.message')}>
      {payment.error && (
        <Text role="alert" color="red">
          {errorText(payment.error, { namespace: 'sessions' })}
        </Text>
      )}
      <Button compact label={t('balance.pay')} busy={payment.isPending} onPress={payment.mutate} />
    </Note>
  );
}

import { payoutStatus } from '@kerbwise/rules/payout';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { STATUS_LOOKS, periodText } from '../../utils/earnings/payouts';
import { tones } from '../../utils/theme';
import { Row, Section, Text } from '../kit';
import { FoldedRows } from './FoldedRows';

function PayoutRow({ payout, onPress }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const status = payoutStatus(payout);
  const { tone, icon } = STATUS_LOOKS[status];
  const word = t(`status.${status}`, { date: payout.sentAt && format.date(payout.sentAt) });
  return (
    <Row
      icon={icon}
      label={periodText(payout, format)}
      detail={
        <Text variant="label" style={{ color: tones[tone].ink }}>
          {word}
        </Text>
      }
      value={<Text variant="strong">{format.money(payout.amountMinor, payout.currency)}</Text>}
      onPress={onPress}
    />
  );
}

export function PayoutsSection({ payouts, onOpen }) {
  const { t } = useTranslation('earnings');
  return (
    <Section title={t('payouts.title')}>
      {payouts.length === 0 ? (
        <Text color="secondary">{t('payouts.none')}</Text>
      ) : (
        <FoldedRows
          items={payouts}
          moreLabel={t('payouts.more')}
          renderRow={(payout) => (
            <PayoutRow key={payout.id} payout={payout} onPress={() => onOpen(payout.id)} />
          )}
        />
      )}
    </Section>
  );
}

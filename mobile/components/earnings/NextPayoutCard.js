import { PAYOUT_ZONE, minimumPayoutMinor } from '@kerbwise/rules/payout';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card, Icon, Stack, Text } from '../kit';
import { Meter } from './Meter';

/** The balance that is in no payout yet, with the day it will be paid or why it waits. */
export function NextPayoutCard({ balance, nextRunAt, onPress }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const { currency, accruedMinor, uncollectedMinor, waitReason } = balance;
  const minimum = minimumPayoutMinor(currency);
  const money = (minor) => format.money(minor, currency);
  return (
    <Card onPress={onPress}>
      <Stack gap="s">
        <Stack row>
          <Stack grow gap="xs">
            <Text variant="heading">{t('accrued')}</Text>
            <Text variant={money(accruedMinor).length > 9 ? 'large' : 'display'} color="brand">
              {money(accruedMinor)}
            </Text>
          </Stack>
          <Icon name="chevron-right" color="secondary" />
        </Stack>
        {waitReason === 'below_minimum' && <Meter share={accruedMinor / minimum} />}
        <Text>
          {t(`next.${waitReason ?? 'due'}`, {
            day: format.day(nextRunAt, PAYOUT_ZONE),
            minimum: money(minimum),
            missing: money(minimum - accruedMinor),
          })}
        </Text>
        {uncollectedMinor > 0 && (
          <Text variant="small">{t('next.uncollected', { amount: money(uncollectedMinor) })}</Text>
        )}
      </Stack>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { dayAndMonth } from '../../utils/earnings/payouts';
import { BarChart, Section, Text } from '../kit';

export function WeeksSection({ balance: { weeks, currency } }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const totalMinor = weeks.reduce((sum, week) => sum + week.netMinor, 0);
  const bars = weeks.map(({ monday, netMinor }, index) => ({
    label: dayAndMonth(monday, format.locale),
    value: netMinor,
    valueLabel: format.money(netMinor, currency),
    color: index === weeks.length - 1 ? 'brand' : 'brand50',
  }));
  return (
    <Section
      title={t('weeks.title', { weeks: weeks.length })}
      action={<Text variant="strong">{format.money(totalMinor, currency)}</Text>}
    >
      {weeks.some((week) => week.netMinor > 0) ? (
        <BarChart label={t('weeks.chart')} bars={bars} />
      ) : (
        <Text color="secondary">{t('weeks.none')}</Text>
      )}
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Co2Note } from '../climate/Co2Note';
import { Section, Text } from '../kit';
import { PriceLines } from './PriceLines';

/** The breakdown before Confirm, and how the amount is taken. */
export function QuoteSummary({ quote, timezone }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { lines, currency, totalMinor, plannedEnd, coveredUntil, leaveBy, isGreen, co2Kg } = quote;
  const at = (when) => format.moment(when, timezone);
  return (
    <Section title={t('start.price')}>
      <PriceLines
        lines={lines}
        currency={currency}
        totalMinor={totalMinor}
        totalLabel={plannedEnd ? undefined : t('start.heldUntil', { time: at(coveredUntil) })}
      />
      <Text variant="small">
        {plannedEnd ? t('start.held') : t('start.heldOpen', { time: at(leaveBy) })}
      </Text>
      {isGreen && <Co2Note kg={co2Kg} estimate />}
    </Section>
  );
}

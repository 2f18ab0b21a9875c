import { tariffTerms } from '@kerbwise/rules/tariffWords';
import { useTranslation } from 'react-i18next';
import { usePriceWords } from '../../hooks/map/usePriceWords';
import { useHoursWords } from '../../hooks/parking/useHoursWords';
import { useFormat } from '../../hooks/useFormat';
import { Card, Section, Text } from '../kit';

/** An offer's tariff in plain words. */
export function TariffSection({ offer }) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  const words = usePriceWords();
  const hours = useHoursWords();
  const amount = (totalMinor) => words.total({ totalMinor, currency: offer.currency, exact: true });

  const sentence = ({ kind, minutes = 0, amountMinor = 0, rateMinor, basisPoints = 0, window }) =>
    t(`tariff.${kind}`, {
      duration: format.duration(minutes),
      amount: amount(amountMinor),
      rate: rateMinor ? t('tariff.perHour', { amount: amount(rateMinor) }) : amount(0),
      percent: format.percent(basisPoints),
      hours: window && hours(window),
    });

  return (
    <Section title={t('tariff.heading', { name: words.provider(offer) })}>
      <Card tinted>
        {tariffTerms(offer).map((term, index) => (
          <Text key={index}>{sentence(term)}</Text>
        ))}
      </Card>
    </Section>
  );
}

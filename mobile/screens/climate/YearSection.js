import { useState } from 'react';
import { RetiredCreditCard } from '../../components/climate/RetiredCreditCard';
import { BarChart, Button, ChoiceChips, Section } from '../../components/kit';
import { useClimateText } from '../../hooks/climate/useClimateText';
import { useShare } from '../../hooks/useShare';
import { statementOf } from '../../utils/climate/statement';

const barsOf = ({ year, months }, format) =>
  Array.from({ length: 12 }, (_, index) => {
    const value = months.find(({ month }) => month === index + 1)?.totalKg ?? 0;
    return {
      label: format.shortMonth(Date.UTC(year, index), 'UTC'),
      value,
      valueLabel: format.kg(value),
    };
  });

/** One of `years`, at first the latest: its months, its projects and its statement. */
export function YearSection({ years }) {
  const text = useClimateText();
  const { t, format } = text;
  const { share } = useShare();
  const [chosen, setChosen] = useState();
  const shown = years.find(({ year }) => year === chosen) ?? years[0];
  const options = years.map(({ year }) => ({ value: year, label: String(year) }));
  return (
    <>
      {years.length > 1 && (
        <ChoiceChips label={t('year')} value={shown.year} options={options} onChange={setChosen} />
      )}
      <Section title={t('byMonth', shown)}>
        <BarChart label={t('total')} color="green" bars={barsOf(shown, format)} />
      </Section>
      <Button
        icon="share-variant"
        label={t('statement.share', shown)}
        onPress={() => share(statementOf(shown, text))}
      />
      {shown.credits.length > 0 && (
        <Section title={t('projects', shown)}>
          {shown.credits.map((credit) => (
            <RetiredCreditCard key={credit.reference} credit={credit} />
          ))}
        </Section>
      )}
    </>
  );
}

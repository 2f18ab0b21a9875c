import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { EmptyState, Figures, Note, Row, Rows, Section, Text } from '../kit';

const LEVELS = ['bookable', 'priced', 'locationOnly'];
const COUNTS = [...LEVELS, 'demo'];

const realCount = (row) => LEVELS.reduce((sum, level) => sum + row[level], 0);
const sumOf = (rows) =>
  Object.fromEntries(COUNTS.map((name) => [name, rows.reduce((sum, row) => sum + row[name], 0)]));

/** Counts of car parks at each level, over their `rows`. Demo data is never part of a total. */
export function CoverageTable({ heading, rows, totals = sumOf(rows), onChoose }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const listed = rows
    .filter((row) => realCount(row) + row.demo > 0)
    .sort((a, b) => realCount(b) - realCount(a) || b.demo - a.demo);
  if (realCount(totals) + totals.demo === 0) {
    return (
      <EmptyState icon="earth" title={t('coverage.empty')} message={t('coverage.emptyHint')} />
    );
  }
  const countsOf = (row) =>
    COUNTS.filter((name) => row[name] > 0)
      .map((name) => t(`coverage.counts.${name}`, { number: format.number(row[name]) }))
      .join(' · ');
  return (
    <>
      <Figures
        figures={LEVELS.map((level) => ({
          value: format.number(totals[level]),
          label: t(`coverage.${level}`),
        }))}
      />
      <Text variant="small">{t('coverage.explain')}</Text>
      {totals.demo > 0 && (
        <Note
          tone="neutral"
          icon="flask-outline"
          message={t('coverage.demoApart', { number: format.number(totals.demo) })}
        />
      )}
      <Section title={heading}>
        <Rows>
          {listed.map((row) => (
            <Row
              key={`${row.name} ${row.lat}`}
              label={row.name}
              detail={countsOf(row)}
              value={realCount(row) > 0 ? format.number(realCount(row)) : undefined}
              onPress={() => onChoose(row)}
            />
          ))}
        </Rows>
      </Section>
    </>
  );
}

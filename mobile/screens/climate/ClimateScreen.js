import { useQueryClient } from '@tanstack/react-query';
import { ClimateFigures } from '../../components/climate/ClimateFigures';
import { EmptyState, Page, QueryState, Section, Text } from '../../components/kit';
import { useClimateTotals, useClimateYears } from '../../hooks/climate/useClimate';
import { useClimateText } from '../../hooks/climate/useClimateText';
import { useOpenTab } from '../../hooks/useOpenTab';
import { GreenSessionsSection } from './GreenSessionsSection';
import { YearSection } from './YearSection';

export function ClimateScreen() {
  const { t, method } = useClimateText();
  const client = useQueryClient();
  const openTab = useOpenTab();
  const totals = useClimateTotals();
  const query = useClimateYears();
  return (
    <Page title={t('title')} onRefresh={() => client.invalidateQueries({ queryKey: ['climate'] })}>
      <QueryState query={query}>
        {(years) =>
          years.length === 0 ? (
            <EmptyState
              icon="leaf"
              title={t('empty.title')}
              message={t('empty.message')}
              actionLabel={t('empty.action')}
              onAction={() => openTab('Map')}
            />
          ) : (
            <>
              {totals.data && <ClimateFigures totals={totals.data} />}
              <Text variant="small">{method}</Text>
              <YearSection years={years} />
              <GreenSessionsSection />
            </>
          )
        }
      </QueryState>
      <Section title={t('how.title')}>
        {!query.data?.length && <Text>{method}</Text>}
        <Text>{t('how.retiring')}</Text>
        <Text>{t('how.limit')}</Text>
      </Section>
    </Page>
  );
}

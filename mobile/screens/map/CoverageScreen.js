import { useTranslation } from 'react-i18next';
import { Page, QueryState } from '../../components/kit';
import { CoverageTable } from '../../components/map/CoverageTable';
import { useCoverage } from '../../hooks/map/useCoverage';
import { useFormat } from '../../hooks/useFormat';

export function CoverageScreen({ navigation }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const query = useCoverage();
  return (
    <Page title={t('coverage.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ countries }) => (
          <CoverageTable
            heading={t('coverage.countries')}
            rows={countries.map((country) => ({
              ...country,
              name: format.country(country.countryCode),
            }))}
            onChoose={({ countryCode }) => navigation.navigate('CountryCoverage', { countryCode })}
          />
        )}
      </QueryState>
    </Page>
  );
}

import { useTranslation } from 'react-i18next';
import { Page, QueryState } from '../../components/kit';
import { CoverageTable } from '../../components/map/CoverageTable';
import { useCountryCoverage, useCoverage } from '../../hooks/map/useCoverage';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../hooks/useOpenTab';

export function CountryCoverageScreen({ route }) {
  const { countryCode } = route.params;
  const { t } = useTranslation('map');
  const openTab = useOpenTab();
  const query = useCountryCoverage(countryCode);
  // A country's totals include what lies outside the cities that are listed.
  const totals = useCoverage().data?.countries.find(
    (country) => country.countryCode === countryCode,
  );
  return (
    <Page title={useFormat().country(countryCode)} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ cities }) => (
          <CoverageTable
            heading={t('coverage.cities')}
            totals={totals}
            rows={cities}
            onChoose={({ lat, lng, name }) =>
              openTab('Map', { focus: { lat, lng, name, kind: 'town' } })
            }
          />
        )}
      </QueryState>
    </Page>
  );
}

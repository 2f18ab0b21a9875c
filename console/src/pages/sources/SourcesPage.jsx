import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card, Page, Table } from '../../components/index.js';
import { count, dateTime } from '../../format.js';
import { useResource } from '../../hooks/index.js';
import { HealthBadge } from './HealthBadge.jsx';
import { PartnerTable } from './PartnerTable.jsx';

export function SourcesPage() {
  const { t } = useTranslation('sources');
  const query = useResource('/operator/sources');
  const ageOf = ({ ageDays, files }) =>
    t(files.every((file) => file.dataDate) ? 'age' : 'leastAge', { count: ageDays });
  const columns = [
    { header: t('source'), cell: ({ id, name }) => <Link to={`/sources/${id}`}>{name}</Link> },
    { header: t('state'), cell: ({ health }) => <HealthBadge health={health} /> },
    { header: t('dataAge'), cell: ageOf },
    { header: t('imported'), cell: ({ importedAt }) => dateTime(importedAt) },
    { header: t('carParks'), numeric: true, cell: ({ carParks }) => count(carParks) },
    { header: t('prices'), numeric: true, cell: ({ prices }) => count(prices) },
  ];
  return (
    <Page title={t('title')} intro={t('intro')}>
      <Card title={t('openData')}>
        <Table label={t('openData')} query={query} empty={t('noSources')} columns={columns} />
      </Card>
      <Card title={t('partners')}>
        <PartnerTable />
      </Card>
    </Page>
  );
}

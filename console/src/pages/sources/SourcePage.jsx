import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Card, Facts, Loaded, Page, Table } from '../../components/index.js';
import { count, date, dateTime } from '../../format.js';
import { useResource } from '../../hooks/index.js';
import { HealthBadge } from './HealthBadge.jsx';

const OUTCOMES = ['faults', 'doubts', 'leftOut'];

function FileReport({ file }) {
  const { t } = useTranslation('sources');
  const facts = [
    { label: t('dataDate'), value: file.dataDate ? date(file.dataDate) : t('notStated') },
    { label: t('imported'), value: dateTime(file.importedAt) },
    { label: t('carParks'), value: count(file.carParks) },
    { label: t('priced'), value: count(file.priced) },
    { label: t('places'), value: count(file.places) },
  ];
  const columns = [
    { header: t('rows'), numeric: true, cell: (row) => count(row.count) },
    { header: t('outcome'), cell: ({ outcome }) => t(`outcomes.${outcome}`) },
    { header: t('reason'), cell: ({ reason }) => reason },
    { header: t('examples'), cell: ({ examples }) => examples.join(', ') },
  ];
  const rows = OUTCOMES.flatMap((outcome) => file[outcome].map((row) => ({ ...row, outcome })));
  return (
    <Card title={file.name} actions={<HealthBadge health={file.health} />}>
      <Facts items={facts} />
      <Table label={t('reportOf', file)} rows={rows} empty={t('allRead')} columns={columns} />
    </Card>
  );
}

export function SourcePage() {
  const { t } = useTranslation('sources');
  const { id } = useParams();
  const query = useResource('/operator/sources');
  const source = query.data?.find((one) => one.id === id);
  return (
    <Page
      title={source?.name ?? t('source')}
      intro={source?.licence && t('licence', source)}
      actions={source?.url && <a href={source.url}>{t('publisher')}</a>}
      back={{ to: '/sources', label: t('title') }}
    >
      <Loaded query={{ ...query, data: query.data && (source?.files ?? []) }} empty={t('unknown')}>
        {(files) => files.map((file, index) => <FileReport key={index} file={file} />)}
      </Loaded>
    </Page>
  );
}

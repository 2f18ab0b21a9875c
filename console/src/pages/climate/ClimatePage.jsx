import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  DialogButton,
  DownloadButton,
  Figures,
  Loaded,
  Page,
  Table,
} from '../../components/index.js';
import { count, date, money } from '../../format.js';
import { useResource } from '../../hooks/index.js';
import { BatchForm } from './BatchForm.jsx';

export function ClimatePage() {
  const { t } = useTranslation('climate');
  const totals = useResource('/operator/climate');
  const batches = useResource('/operator/climate-batches');
  const kg = (value) => t('kg', { value: count(value) });

  const figuresOf = ({ pendingKg, retiredKg, sessions, likelyCost }) => [
    { label: t('owed'), value: kg(pendingKg) },
    likelyCost
      ? {
          label: t('likelyCost', { reference: likelyCost.reference }),
          value: money(likelyCost.amountMinor, likelyCost.currency),
        }
      : { label: t('noPrice'), value: '–' },
    { label: t('retired'), value: kg(retiredKg) },
    { label: t('sessions'), value: count(sessions) },
  ];
  const columns = [
    {
      header: t('batches.reference'),
      cell: ({ reference, demo }) => (
        <>
          {reference} {demo && <Badge tone="warning">{t('batches.demo')}</Badge>}
        </>
      ),
    },
    { header: t('batches.project'), cell: ({ project, vintage }) => `${project}, ${vintage}` },
    {
      header: t('batches.registry'),
      cell: ({ registry, registryUrl }) =>
        registryUrl ? (
          <a href={registryUrl} target="_blank" rel="noreferrer">
            {registry}
          </a>
        ) : (
          registry
        ),
    },
    { header: t('batches.serialRange'), cell: (batch) => batch.serialRange },
    { header: t('batches.retiredOn'), cell: (batch) => date(batch.retiredOn) },
    { header: t('batches.kg'), cell: (batch) => kg(batch.kg), numeric: true },
    { header: t('batches.allocated'), cell: (batch) => kg(batch.allocatedKg), numeric: true },
    {
      header: t('batches.cost'),
      cell: (batch) => money(batch.costMinor, batch.currency),
      numeric: true,
    },
  ];
  const actions = (
    <>
      <DownloadButton path="/operator/climate/audit" filename="climate-ledger.csv">
        {t('audit')}
      </DownloadButton>
      <DialogButton kind="primary" label={t('batches.record')}>
        {(close) => <BatchForm onDone={close} />}
      </DialogButton>
    </>
  );
  return (
    <Page title={t('title')} intro={t('intro')} actions={actions}>
      <Loaded query={totals}>{(data) => <Figures items={figuresOf(data)} />}</Loaded>
      <Card title={t('batches.title')}>
        <Table
          label={t('batches.title')}
          query={batches}
          columns={columns}
          empty={t('batches.none')}
        />
      </Card>
    </Page>
  );
}

import { useTranslation } from 'react-i18next';
import { Table } from '../../components/index.js';
import { count, dateTime } from '../../format.js';
import { useResource } from '../../hooks/index.js';
import { HealthBadge } from './HealthBadge.jsx';

function healthOf({ active, breaker, lastAnswerAt, lastFailureAt }) {
  if (!active) return 'off';
  if (breaker === 'open' || (lastFailureAt ?? '') > (lastAnswerAt ?? '')) return 'failing';
  return lastAnswerAt ? 'answering' : 'unasked';
}

function Tally({ number, latest }) {
  return (
    <>
      {count(number ?? 0)}
      {latest && <div className="muted">{latest}</div>}
    </>
  );
}

export function PartnerTable() {
  const { t } = useTranslation('sources');
  const query = useResource('/operator/providers');
  const partners = query.data?.filter((provider) => provider.kind === 'partner');
  const columns = [
    {
      header: t('partner'),
      cell: ({ name, demo }) => (demo ? t('demoPartner', { name }) : name),
    },
    { header: t('state'), cell: (partner) => <HealthBadge health={healthOf(partner)} /> },
    {
      header: t('lastAnswer'),
      cell: ({ lastAnswerAt: at, lastAnswerMs: ms }) =>
        at ? t('answered', { when: dateTime(at), ms }) : t('never'),
    },
    { header: t('offers'), numeric: true, cell: ({ offers }) => count(offers) },
    {
      header: t('failures'),
      numeric: true,
      cell: (partner) => <Tally number={partner.failures} latest={partner.lastFailure} />,
    },
    {
      header: t('droppedRows'),
      numeric: true,
      cell: (partner) => <Tally number={partner.droppedRows} latest={partner.lastDroppedRow} />,
    },
  ];
  return (
    <Table
      label={t('partners')}
      query={{ ...query, data: partners }}
      empty={t('noPartners')}
      columns={columns}
    />
  );
}

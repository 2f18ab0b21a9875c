import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card, Table } from '../../components/index.js';
import { money } from '../../format.js';

/** A list of sessions, with the given columns between the place and the amount. */
export function SessionTable({ columns, ...table }) {
  const { t } = useTranslation('sessions');
  const all = [
    { header: t('plate'), cell: ({ id, plate }) => <Link to={`/sessions/${id}`}>{plate}</Link> },
    { header: t('place'), cell: ({ place }) => place.name },
    ...columns,
    { header: t('amount'), cell: (row) => money(row.amountMinor, row.currency), numeric: true },
  ];
  return (
    <Card>
      <Table columns={all} {...table} />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { Table } from '../../components/index.js';
import { dateTime, money } from '../../format.js';
import { usePagedResource } from '../../hooks/index.js';
import { ConfirmButton } from './ConfirmButton.jsx';

export function DebtTable() {
  const { t } = useTranslation('payouts');
  const debts = usePagedResource('/operator/host-debts');
  const owed = (debt) => money(debt.amountMinor, debt.currency);
  const columns = [
    { header: t('columns.host'), cell: (debt) => debt.hostName || t('debts.deleted') },
    { header: t('columns.since'), cell: (debt) => dateTime(debt.since) },
    { header: t('columns.amount'), numeric: true, cell: owed },
    {
      header: t('actions'),
      cell: (debt) => (
        <ConfirmButton
          kind="danger"
          label={t('debts.writeOff')}
          path={`/operator/host-debts/${debt.hostId}/write-off`}
          body={{ currency: debt.currency, amountMinor: debt.amountMinor }}
        >
          <p>{t('debts.explain', { amount: owed(debt) })}</p>
        </ConfirmButton>
      ),
    },
  ];
  return (
    <Table
      label={t('views.debts')}
      query={debts}
      rowKey={(debt) => debt.hostId + debt.currency}
      columns={columns}
      empty={t('empty.debts')}
    />
  );
}

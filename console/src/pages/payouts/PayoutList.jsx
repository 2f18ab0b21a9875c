import { printIban } from '@kerbwise/rules/iban';
import { payoutStatus } from '@kerbwise/rules/payout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Badge, SearchBox, Table } from '../../components/index.js';
import { date, dateTime, money } from '../../format.js';
import { usePagedResource } from '../../hooks/index.js';
import { PayoutActions } from './PayoutActions.jsx';
import { STATE_TONES } from './Tally.jsx';

function Status({ payout }) {
  const { t } = useTranslation('payouts');
  const status = payoutStatus(payout);
  const when = payout.returnedAt ?? payout.sentAt ?? payout.failedAt;
  const code = payout.state === 'pending' ? payout.bankStatus : payout.failureCode;
  const notes = [
    when && dateTime(when),
    payout.held && t(payout.fileId ? 'heldInFile' : 'heldForNewIban'),
    code && t([`bankCodes.${code}`, 'bankCodes.other'], { code }),
    payout.failureReason,
  ];
  return (
    <>
      <Badge tone={STATE_TONES[status]}>{t(`states.${status}`)}</Badge>
      <p className="muted">{notes.filter(Boolean).join(' · ')}</p>
    </>
  );
}

/** The payouts of one run, those in one state, or all of them. */
export function PayoutList({ runId, state }) {
  const { t } = useTranslation('payouts');
  const [q, setQ] = useState();
  const payouts = usePagedResource('/operator/payouts', { runId, state, q });
  const period = (payout) => `${date(payout.periodStart)} – ${date(payout.periodEnd)}`;
  const columns = [
    {
      header: t('columns.account'),
      cell: (payout) => (
        <>
          <strong>{payout.holder}</strong>
          <p className="code muted unbroken">{printIban(payout.iban)}</p>
        </>
      ),
    },
    {
      header: t('columns.period'),
      cell: (payout) =>
        runId ? period(payout) : <Link to={`/payouts/${payout.runId}`}>{period(payout)}</Link>,
    },
    {
      header: t('columns.amount'),
      numeric: true,
      cell: (payout) => money(payout.amountMinor, payout.currency),
    },
    { header: t('columns.state'), cell: (payout) => <Status payout={payout} /> },
    { header: t('actions'), cell: (payout) => <PayoutActions payout={payout} /> },
  ];
  return (
    <>
      {!state && <SearchBox label={t('find')} onSearch={setQ} />}
      <Table
        label={t('columns.payouts')}
        query={payouts}
        columns={columns}
        empty={t(`empty.${state ?? (q ? 'found' : 'payouts')}`)}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Card, DialogButton, Facts, Loaded, Page, Table } from '../../components/index.js';
import { dateTime, money } from '../../format.js';
import { useResource } from '../../hooks/index.js';
import { RefundForm } from './RefundForm.jsx';
import { StateBadge } from './StateBadge.jsx';

const FIGURES_IF_ANY = [
  'heldMinor',
  'capturedMinor',
  'refundedMinor',
  'refundDueMinor',
  'unpaidMinor',
];

function SessionDetails({ session }) {
  const { t } = useTranslation('sessions');
  const { place, currency } = session;
  const time = (instant) => instant && dateTime(instant, place.timezone);
  const factsOf = (values) =>
    Object.entries(values)
      .filter(([, value]) => value)
      .map(([key, value]) => ({ label: t(key), value }));

  const stay = factsOf({
    state: <StateBadge session={session} />,
    failure: session.failure && t(`failures.${session.failure}`),
    plate: [session.plate, session.vehicleCountry].filter(Boolean).join(' · '),
    place: [place.name, place.address].filter(Boolean).join(', '),
    zone: place.zoneCode,
    seller: session.seller,
    start: time(session.start),
    plannedEnd: time(session.plannedEnd),
    end: time(session.actualEnd),
    closedBy:
      (session.endedBy ?? session.cancelledBy) && t(`by.${session.endedBy ?? session.cancelledBy}`),
    stopReceived: time(session.stopReceivedAt),
    receipt: session.receiptNumber,
    providerRef: session.providerRef,
    gatewayRef: session.gatewayRef,
  });
  const amounts = factsOf(
    Object.fromEntries(
      [
        ...session.lines.map((line) => [`lines.${line.kind}`, line.amountMinor]),
        ...FIGURES_IF_ANY.filter((key) => session[key] > 0).map((key) => [key, session[key]]),
        ['amount', session.amountMinor],
      ].map(([key, minor]) => [key, money(minor, currency)]),
    ),
  );
  const refundColumns = [
    { header: t('refund.when'), cell: (refund) => time(refund.createdAt) },
    {
      header: t('refund.reason'),
      cell: (refund) => refund.reason ?? t(`refund.kinds.${refund.kind}`),
    },
    { header: t('amount'), cell: (refund) => money(refund.amountMinor, currency), numeric: true },
  ];
  const refundButton = session.capturedMinor > 0 && session.amountMinor > 0 && (
    <DialogButton label={t('refund.open')} kind="primary">
      {(close) => <RefundForm session={session} onDone={close} />}
    </DialogButton>
  );

  return (
    <>
      <Card title={t('stay')}>
        <Facts items={stay} />
      </Card>
      <Card title={t('money')}>
        <Facts items={amounts} />
      </Card>
      <Card title={t('refund.title')} actions={refundButton}>
        <Table
          label={t('refund.title')}
          rows={session.refunds}
          columns={refundColumns}
          empty={t('refund.none')}
        />
      </Card>
    </>
  );
}

export function SessionPage() {
  const { t } = useTranslation('sessions');
  const query = useResource(`/operator/sessions/${encodeURIComponent(useParams().id)}`);
  return (
    <Page title={t('title')} back={{ to: '/sessions', label: t('search.title') }}>
      <Loaded query={query}>{(session) => <SessionDetails session={session} />}</Loaded>
    </Page>
  );
}

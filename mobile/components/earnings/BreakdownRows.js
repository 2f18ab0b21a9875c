import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Row, Rows } from '../kit';

/** From what drivers paid down to what the host gets. */
export function BreakdownRows({ breakdown, currency }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const { sessions, capturedMinor, refundedMinor, returnedMinor, rates, netMinor } = breakdown;
  const money = (minor) => format.money(minor, currency);
  return (
    <Rows>
      <Row
        label={t('breakdown.captured')}
        detail={t('sessions', { count: sessions })}
        value={money(capturedMinor)}
      />
      {refundedMinor !== 0 && <Row label={t('breakdown.refunds')} value={money(-refundedMinor)} />}
      {rates.map(({ basisPoints, grossMinor, commissionMinor }) => (
        <Row
          key={basisPoints}
          label={t(commissionMinor < 0 ? 'breakdown.commissionBack' : 'breakdown.commission')}
          detail={t('breakdown.rate', {
            rate: format.percent(basisPoints),
            amount: money(Math.abs(grossMinor)),
          })}
          value={money(0 - commissionMinor)}
        />
      ))}
      {returnedMinor !== 0 && <Row label={t('lines.return')} value={money(returnedMinor)} />}
      <Row strong label={t('breakdown.net')} value={money(netMinor)} />
    </Rows>
  );
}

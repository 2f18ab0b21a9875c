import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Row } from '../kit';

const ICONS = { capture: 'car-outline', refund: 'cash-refund', return: 'undo-variant' };

/** A session, a refund on one, or a payout that came back. */
export function LineRow({ line, currency }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const detail = line.sessionId
    ? `${line.spaceTitle}\n${format.range(line.start, line.actualEnd, line.timezone)}`
    : format.date(line.bookedAt);
  return (
    <Row
      accessible
      icon={ICONS[line.kind]}
      label={t(`lines.${line.kind}`, { plate: line.plate })}
      detail={detail}
      value={format.money(line.amountMinor, currency)}
    />
  );
}

import { HOUR_MS, MINUTE_MS } from '@kerbwise/rules/time';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { serverNow } from '../../utils/clock';
import { phoneTimezone } from '../../utils/format';
import { Button, Chip, DateTimeField, Dialog } from '../kit';

const suggestion = () => Math.ceil((serverNow() + 15 * MINUTE_MS) / HOUR_MS) * HOUR_MS;

function ArrivalDialog({ start, timezone, onChoose, onClose }) {
  const { t } = useTranslation('map');
  const [ms, setMs] = useState(() => (start ? Date.parse(start) : suggestion()));
  const past = ms <= serverNow();
  const footer = (
    <>
      <Button
        label={t('filters.apply')}
        disabled={past}
        onPress={() => onChoose(new Date(ms).toISOString())}
      />
      <Button variant="plain" label={t('filters.arriveNow')} onPress={() => onChoose(undefined)} />
    </>
  );
  return (
    <Dialog title={t('filters.arrivalTitle')} onClose={onClose} footer={footer}>
      <DateTimeField
        label={t('filters.arrival')}
        value={ms}
        onChange={setMs}
        timezone={timezone}
        error={past ? t('filters.pastArrival') : undefined}
      />
    </Dialog>
  );
}

/** `start` is ISO text, or undefined for now. It is chosen on the clocks of the place. */
export const ArrivalChip = memo(function ArrivalChip({
  start,
  timezone = phoneTimezone(),
  onChange,
  floating,
}) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const label = start ? format.moment(start, timezone) : t('filters.now');
  function choose(chosen) {
    setOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <Chip
        floating={floating}
        selected={Boolean(start)}
        icon="clock-outline"
        label={label}
        aria-label={`${t('filters.arrival')}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ArrivalDialog
          start={start}
          timezone={timezone}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});

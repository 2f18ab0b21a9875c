import { localDate } from '@kerbwise/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { serverNow } from '../../utils/clock';
import { dateRuns, withDates } from '../../utils/spaces/calendar';
import { Button, Chip, DateTimeField, Dialog, Field, Stack } from '../kit';

const DAYS_AHEAD = 365;

function BlockDialog({ timezone, onBlock, onClose }) {
  const { t } = useTranslation('spaces');
  const [firstMs, setFirstMs] = useState(serverNow);
  const [chosenLastMs, setLastMs] = useState(0);
  const lastMs = Math.max(firstMs, chosenLastMs);
  const field = { dateOnly: true, timezone, days: DAYS_AHEAD };
  function block() {
    onBlock(localDate(firstMs, timezone), localDate(lastMs, timezone));
    onClose();
  }
  return (
    <Dialog
      title={t('blocked.add')}
      onClose={onClose}
      footer={<Button label={t('blocked.confirm')} onPress={block} />}
    >
      <DateTimeField label={t('blocked.first')} value={firstMs} onChange={setFirstMs} {...field} />
      <DateTimeField
        label={t('blocked.last')}
        value={lastMs}
        onChange={setLastMs}
        from={firstMs}
        {...field}
      />
    </Dialog>
  );
}

export function BlockedDates({ value: dates, timezone, onChange, error }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const textOf = ({ first, last }) =>
    [...new Set([first, last])].map((date) => format.day(date, 'UTC')).join(' – ');
  return (
    <Field label={t('blocked.title')} hint={t('blocked.hint')} error={error}>
      <Stack row wrap gap="s">
        {dateRuns(dates).map((run) => (
          <Chip
            key={run.first}
            selected
            icon="close"
            label={textOf(run)}
            aria-label={t('blocked.remove', { dates: textOf(run) })}
            onPress={() => onChange(dates.filter((date) => date < run.first || date > run.last))}
          />
        ))}
        <Chip icon="calendar-remove" label={t('blocked.add')} onPress={() => setAdding(true)} />
      </Stack>
      {adding && (
        <BlockDialog
          timezone={timezone}
          onBlock={(first, last) => onChange(withDates(dates, first, last))}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
}

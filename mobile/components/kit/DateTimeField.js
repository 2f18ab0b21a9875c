import { DAY_MS, instantOf, localDate, wallClock } from '@kerbwise/rules/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { serverNow } from '../../utils/clock';
import { Field } from './Field';
import { PickerGroup } from './PickerGroup';

const multiples = (step, below) =>
  Array.from({ length: Math.ceil(below / step) }, (_, i) => i * step);
const including = (values, value) => (values.includes(value) ? values : [...values, value]);
const numberOptions = (values) =>
  values.sort((a, b) => a - b).map((value) => ({ value, label: String(value).padStart(2, '0') }));

function useDayOptions(first, days, chosen) {
  const format = useFormat();
  return useMemo(() => {
    const dates = multiples(1, days).map((day) =>
      localDate(Date.parse(first) + day * DAY_MS, 'UTC'),
    );
    return including(dates, chosen)
      .sort()
      .map((date) => ({ value: date, label: format.day(date, 'UTC') }));
  }, [first, days, chosen, format]);
}

/**
 * An instant in milliseconds, chosen on the clocks of `timezone`. It offers `days` days from the day
 * of `from` (today unless given). With `dateOnly` it gives the start of the chosen day.
 */
export function DateTimeField({
  label,
  value,
  onChange,
  timezone,
  from = serverNow(),
  days = 90,
  minuteStep = 5,
  dateOnly,
  error,
  hint,
  disabled,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const wall = wallClock(value, timezone);
  const date = localDate(value, timezone);
  const change = (parts) =>
    onChange(instantOf({ ...wall, ...(dateOnly && { hour: 0, minute: 0 }), ...parts }, timezone));

  const columns = [
    {
      label: dateOnly ? label : t('fields.day', { label }),
      flex: 2,
      value: date,
      options: useDayOptions(localDate(from, timezone), days, date),
      onChange(chosen) {
        const [year, month, day] = chosen.split('-').map(Number);
        change({ year, month, day });
      },
    },
    {
      label: t('fields.hour', { label }),
      value: wall.hour,
      options: numberOptions(multiples(1, 24)),
      onChange: (hour) => change({ hour }),
    },
    {
      label: t('fields.minute', { label }),
      value: wall.minute,
      options: numberOptions(including(multiples(minuteStep, 60), wall.minute)),
      onChange: (minute) => change({ minute }),
    },
  ];

  const zone = dateOnly ? null : format.zoneName(value, timezone);
  return (
    <Field label={zone ? `${label} (${zone})` : label} error={error} hint={hint}>
      <PickerGroup
        label={label}
        summary={(dateOnly ? format.day : format.dateTime)(value, timezone)}
        columns={dateOnly ? columns.slice(0, 1) : columns}
        wrong={Boolean(error)}
        disabled={disabled}
      />
    </Field>
  );
}

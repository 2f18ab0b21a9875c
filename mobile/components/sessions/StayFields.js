import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ChoiceChips, DateTimeField, Note } from '../kit';

const USUAL_MINUTES = [30, 60, 120, 240];
const BOOKING_DAYS = 365;

/** The start and end of a `stay` from `useStay`. `askedMinutes` is the duration that was compared. */
export function StayFields({ stay, askedMinutes, schedulable, timezone }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const lengths = [
    ...[...new Set([...USUAL_MINUTES, askedMinutes])]
      .sort((one, other) => one - other)
      .map((value) => ({ value, label: format.duration(value) })),
    { value: 'until', label: t('start.pickTime') },
    { value: 'open', label: t('start.openEnded') },
  ];

  return (
    <>
      {stay.startsEarlierThanAsked && <Note tone="amber" message={t('start.startsNow')} />}
      {schedulable && (
        <ChoiceChips
          label={t('start.when')}
          value={stay.startMs !== null}
          onChange={stay.setLater}
          options={[
            { value: false, label: t('start.now') },
            { value: true, label: t('start.later') },
          ]}
        />
      )}
      {stay.startMs !== null && (
        <DateTimeField
          label={t('start.arrive')}
          value={stay.startMs}
          onChange={stay.setStart}
          timezone={timezone}
          days={BOOKING_DAYS}
          error={stay.startPassed && t('refusals.start_passed')}
        />
      )}
      <ChoiceChips
        label={t('start.howLong')}
        value={stay.length}
        options={lengths}
        onChange={stay.setLength}
      />
      {stay.length === 'until' && (
        <DateTimeField
          label={t('start.leave')}
          value={stay.endMs}
          onChange={stay.setEnd}
          timezone={timezone}
          from={stay.fromMs}
          error={stay.endsTooEarly && t('start.endsTooEarly')}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { serverNow } from '../../utils/clock';
import { blockedDatesAhead, eventTimes, regionOf } from '../../utils/spaces/form';
import { DateTimeField, Stack, Text } from '../kit';
import { BlockedDates } from './BlockedDates';
import { formPart } from './formPart';
import { WeekGrid } from './WeekGrid';

const EVENT_DAYS_AHEAD = 365;

function Fields({ form, change, errors }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const { timezone } = regionOf(form);

  if (form.type === 'event') {
    const { startMs, endMs } = eventTimes(form, serverNow());
    const field = { timezone, days: EVENT_DAYS_AHEAD };
    return (
      <Stack gap="l">
        <DateTimeField
          label={t('edit.eventStart')}
          value={startMs}
          onChange={(eventStart) => change({ eventStart })}
          {...field}
        />
        <DateTimeField
          label={t('edit.eventEnd')}
          hint={t('edit.eventHint')}
          error={errors.eventEnd}
          value={endMs}
          onChange={(eventEnd) => change({ eventStart: startMs, eventEnd })}
          {...field}
        />
      </Stack>
    );
  }

  const zone = form.pin && format.zoneName(serverNow(), timezone);
  return (
    <Stack gap="l">
      {Boolean(zone) && <Text variant="small">{zone}</Text>}
      <WeekGrid
        value={form.availability}
        error={errors.availability}
        onChange={(availability) => change({ availability })}
      />
      <BlockedDates
        value={blockedDatesAhead(form, serverNow())}
        error={errors.blockedDates}
        timezone={timezone}
        onChange={(blockedDates) => change({ blockedDates })}
      />
    </Stack>
  );
}

/** An event's start and end, or else the weekly hours and blocked dates. */
export const TimeFields = formPart(Fields, [
  'type',
  'pin',
  'eventStart',
  'eventEnd',
  'availability',
  'blockedDates',
]);

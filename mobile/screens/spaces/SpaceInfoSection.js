import { isAlwaysOpen, likeDays } from '@kerbwise/rules/availability';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { keptOffline } from '../../api/queryCache';
import { getListing, photoSource } from '../../api/spaces';
import { Button, ErrorNote, LoadingState, Row, Rows, Section, Text } from '../../components/kit';
import { PhotoGallery } from '../../components/spaces/PhotoGallery';
import { useFormat } from '../../hooks/useFormat';
import { serverNow } from '../../utils/clock';
import { hoursText } from '../../utils/spaces/calendar';

const FREE_TIMES_SHOWN = 4;
// The first span starts at the server's now, which the phone knows only roughly.
const CLOCK_SLACK_MS = 5000;

function FreeTimes({ listing: { free, freeKnownUntil, timezone } }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const nowMs = serverNow();
  const ahead = free.filter(({ end }) => Date.parse(end) > nowMs).slice(0, FREE_TIMES_SHOWN);

  function textOf({ start, end }) {
    const begun = Date.parse(start) <= nowMs + CLOCK_SLACK_MS;
    if (end === freeKnownUntil) {
      return begun
        ? t('info.freeNow')
        : t('info.freeFrom', { time: format.moment(start, timezone) });
    }
    if (begun) return t('info.freeNowUntil', { time: format.moment(end, timezone) });
    return format.range(start, end, timezone);
  }

  if (ahead.length === 0) return <Text>{t('info.neverFree')}</Text>;
  return (
    <Rows>
      {ahead.map((span) => (
        <Row key={span.start} icon="clock-check-outline" label={textOf(span)} />
      ))}
    </Rows>
  );
}

function OpeningHours({ listing: { type, eventStart, eventEnd, availability, timezone } }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  if (type === 'event') return <Text>{format.range(eventStart, eventEnd, timezone)}</Text>;
  if (isAlwaysOpen(availability)) return <Text>{t('info.alwaysOpen')}</Text>;
  const zone = format.zoneName(serverNow(), timezone);
  return (
    <Rows>
      {likeDays(availability).map(({ first, last, hours }) => (
        <Row
          key={first}
          label={[...new Set([first, last])].map((day) => format.weekday(day + 1)).join('–')}
          detail={hours.includes(true) && zone}
          value={hoursText(hours, t)}
        />
      ))}
    </Rows>
  );
}

/** What a driver needs to know of a host's space: photos, when it is free and open, and its rules. */
export function SpaceInfoSection({ spaceId }) {
  const { t } = useTranslation('spaces');
  const {
    data: listing,
    error,
    refetch,
  } = useQuery({
    queryKey: ['spaces', 'listing', spaceId],
    queryFn: () => getListing(spaceId),
    ...keptOffline,
  });
  if (error?.code === 'not_found') return null;
  if (!listing && !error) return <LoadingState />;
  if (!listing) {
    return (
      <ErrorNote error={error} title={t('info.notLoaded')}>
        <Button compact variant="secondary" label={t('actions.retry')} onPress={refetch} />
      </ErrorNote>
    );
  }

  const photos = listing.photoLinks.map((links) => ({
    small: photoSource(links, 'small'),
    large: photoSource(links, 'large'),
  }));
  return (
    <>
      {photos.length > 0 && (
        <Section title={t('sections.photos')}>
          <PhotoGallery photos={photos} />
        </Section>
      )}
      <Section title={t('info.free')}>
        <FreeTimes listing={listing} />
      </Section>
      <Section title={t(listing.type === 'event' ? 'type.event' : 'info.hours')}>
        <OpeningHours listing={listing} />
      </Section>
      {Boolean(listing.rules) && (
        <Section title={t('info.rules')}>
          <Text>{listing.rules}</Text>
        </Section>
      )}
    </>
  );
}

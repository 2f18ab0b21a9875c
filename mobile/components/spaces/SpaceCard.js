import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { priceText } from '../../utils/spaces/prices';
import { GreenBadge } from '../climate/GreenBadge';
import { Badge, Button, Card, Icon, Note, Row, Stack, Text } from '../kit';
import { SpacePhoto } from './SpacePhoto';

const LOOKS = {
  draft: { tone: 'neutral', icon: 'pencil-outline', step: 'submit' },
  review: { tone: 'amber', icon: 'clock-outline' },
  live: { tone: 'green', icon: 'check', step: 'pause' },
  paused: { tone: 'neutral', icon: 'pause', step: 'resume' },
  rejected: { tone: 'red', icon: 'close' },
  over: { tone: 'neutral', icon: 'calendar-check' },
};

export function RejectionNote({ space }) {
  const { t } = useTranslation('spaces');
  if (space?.status !== 'rejected') return null;
  return <Note tone="red" title={t('host.rejectedBecause')} message={space.rejectionReason} />;
}

export function SpaceCard({ space, cover, news, busy, onEdit, onBookings, onStep }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const { title, parkedNow = 0, upcoming = 0 } = space;
  const status = space.eventOver && space.status === 'live' ? 'over' : space.status;
  const { tone, icon, step } = LOOKS[status];
  const named = (label) => ({ label, 'aria-label': `${label}: ${title}` });
  const counts = [
    parkedNow > 0 && t('host.parkedNow', { count: parkedNow }),
    upcoming > 0 && t('host.upcoming', { count: upcoming }),
  ];

  return (
    <Card>
      <Stack row style={styles.head}>
        <SpacePhoto
          source={cover}
          icon={space.type === 'event' ? 'calendar-star' : 'home-outline'}
          style={styles.cover}
        />
        <Stack grow gap="xs">
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="small">{space.address}</Text>
          {space.type === 'event' && (
            <Text variant="small">
              {format.range(space.eventStart, space.eventEnd, space.timezone)}
            </Text>
          )}
          <Text variant="figure">{priceText(space, t, format)}</Text>
        </Stack>
      </Stack>
      <Stack row wrap gap="s">
        <Badge tone={tone} icon={icon} label={t(`status.${status}`)} />
        <Badge icon="car-outline" label={t('host.places', { count: space.capacity })} />
        {space.hasEvCharging && <Badge icon="ev-station" label={t('price.ev')} />}
        {space.isGreen && <GreenBadge />}
      </Stack>
      <RejectionNote space={space} />
      {status !== 'live' && <Text variant="small">{t(`statusHint.${status}`)}</Text>}
      {status !== 'draft' && (
        <Row
          icon="calendar-clock"
          label={t('bookings.title')}
          detail={counts.filter(Boolean).join(' · ') || t('host.noneUpcoming')}
          trailing={
            <Stack row gap="xs">
              <View>
                {news > 0 && <Badge tone="red" label={t('host.news', { count: news })} />}
              </View>
              <Icon name="chevron-right" color="secondary" />
            </Stack>
          }
          onPress={onBookings}
          style={styles.bookings}
        />
      )}
      <Stack row wrap gap="s">
        <Button
          compact
          variant="secondary"
          onPress={onEdit}
          style={styles.action}
          {...named(t('actions.edit'))}
        />
        {step && (
          <Button
            compact
            variant={step === 'pause' ? 'secondary' : 'primary'}
            busy={busy}
            onPress={() => onStep(step)}
            style={styles.action}
            {...named(t(`steps.${step}`))}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start' },
  cover: { width: 76, height: 76 },
  bookings: { paddingVertical: 0 },
  action: { flexGrow: 1 },
});

import { isOpen } from '@kerbwise/rules/session';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { radii, space } from '../../utils/theme';
import { Badge, Button, Card, Stack, Text } from '../kit';

const TONES = { pending: 'brand', active: 'green', ended: 'neutral', cancelled: 'neutral' };

export function BookingRow({ booking, timezone, isNew, busy, onCancel }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const { plate, state, start, plannedEnd, leaveBy, actualEnd } = booking;
  const end = state === 'ended' ? actualEnd : leaveBy;
  const cancelLabel = t(state === 'active' ? 'bookings.end' : 'bookings.cancel');
  return (
    <Card style={styles.card}>
      <Stack row wrap spread gap="s">
        <Text variant="title">{plate}</Text>
        <Stack row gap="s">
          {isNew && <Badge tone="red" label={t('bookings.new')} />}
          <Badge tone={TONES[state]} label={t(`bookings.state.${state}`)} />
        </Stack>
      </Stack>
      <Text>{format.range(start, end, timezone)}</Text>
      {isOpen(booking) && !plannedEnd && <Text variant="small">{t('bookings.openEnded')}</Text>}
      {isOpen(booking) && (
        <Button
          compact
          variant="destructive"
          label={cancelLabel}
          aria-label={`${cancelLabel}: ${plate}`}
          busy={busy}
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginBottom: space.s, borderRadius: radii.list },
  cancel: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -space.m },
});

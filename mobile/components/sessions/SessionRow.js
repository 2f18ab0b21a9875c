import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { isReceipt } from '../../utils/sessions/receipt';
import { radii, space } from '../../utils/theme';
import { GreenBadge } from '../climate/GreenBadge';
import { Card, Stack, Text } from '../kit';
import { StateBadge } from './Outcome';

/** A past session in a list. `onOpen` gets its id. */
export const SessionRow = memo(function SessionRow({ session, onOpen }) {
  const format = useFormat();
  const { id, place, start, plate, amountMinor, currency, co2Kg } = session;
  return (
    <Card style={styles.row} onPress={() => onOpen(id)}>
      <Stack grow gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="small">{`${format.dateTime(start, place.timezone)} · ${plate}`}</Text>
      </Stack>
      <Stack gap="xs" style={styles.figures}>
        {isReceipt(session) && <Text variant="strong">{format.money(amountMinor, currency)}</Text>}
        <Stack row wrap gap="xs" style={styles.badges}>
          {isReceipt(session) && co2Kg > 0 && <GreenBadge kg={co2Kg} />}
          <StateBadge session={session} />
        </Stack>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.m,
    borderRadius: radii.list,
  },
  figures: { maxWidth: '50%', alignItems: 'flex-end' },
  badges: { justifyContent: 'flex-end' },
});

import { gridOf } from '@kerbwise/rules/availability';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hourLabel, hoursText, painted } from '../../utils/spaces/calendar';
import { space } from '../../utils/theme';
import { Button, Chip, Dialog, Stack, Text } from '../kit';

/** A day of the grid hour by hour: exact for a thumb, and the way in for a screen reader. */
export function DayHoursDialog({ grid, day, onChange, onClose }) {
  const { t } = useTranslation('spaces');
  function copyToAll() {
    onChange(gridOf((anyDay, hour) => grid[day][hour]));
    onClose();
  }
  return (
    <Dialog
      title={t(`days.${day}`)}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
    >
      <Text aria-live="polite">{hoursText(grid[day], t)}</Text>
      <Stack row wrap gap="xs">
        {grid[day].map((open, hour) => (
          <Chip
            key={hour}
            role="checkbox"
            label={hourLabel(hour)}
            aria-label={`${hourLabel(hour)}–${hourLabel(hour + 1)}`}
            selected={open}
            onPress={() => onChange(painted(grid, { day, hour }, { day, hour }, !open))}
            style={styles.hour}
          />
        ))}
      </Stack>
      <Button compact variant="plain" label={t('grid.copyToAll')} onPress={copyToAll} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  hour: { flexGrow: 1, minWidth: '22%', paddingHorizontal: space.xs },
});

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { GRID_PRESETS, hoursText, painted, withDay } from '../../utils/spaces/calendar';
import { sizes, space } from '../../utils/theme';
import { ChoiceChips, Field, Icon, Stack, Text, Touchable } from '../kit';
import { DayHoursDialog } from './DayHoursDialog';
import { DayStrip } from './DayStrip';

const PRESET_NAMES = Object.keys(GRID_PRESETS);
const MARKED_HOURS = [0, 6, 12, 18, 24];
const DAY_WIDTH = 68;

function DayToggle({ day, hours, onChange }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const open = hours.includes(true);
  return (
    <Touchable
      role="checkbox"
      aria-checked={open}
      aria-label={t(`days.${day}`)}
      onPress={() => onChange(!open)}
      style={styles.day}
    >
      <Icon name={open ? 'checkbox-marked' : 'checkbox-blank-outline'} size={20} />
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {format.weekday(day + 1)}
      </Text>
    </Touchable>
  );
}

/** The weekly hours: a preset, a whole day by its box, a block by dragging, an hour by tapping. */
export function WeekGrid({ value: grid, onChange, error }) {
  const { t } = useTranslation('spaces');
  const [editedDay, setEditedDay] = useState(null);
  const beforeDrag = useRef(grid);

  // A drag that starts on an open hour closes hours, and one that starts on a closed hour opens them.
  function paint(day, { fromHour, toHour, rows }) {
    const [from, to] = [
      { day, hour: fromHour },
      { day: day + rows, hour: toHour },
    ];
    const next = painted(beforeDrag.current, from, to, !beforeDrag.current[day][fromHour]);
    if (String(next) !== String(grid)) onChange(next);
  }

  return (
    <Stack>
      <ChoiceChips
        hideLabel
        label={t('grid.presets')}
        options={PRESET_NAMES.map((name) => ({ value: name, label: t(`grid.${name}`) }))}
        value={PRESET_NAMES.find((name) => String(GRID_PRESETS[name]) === String(grid))}
        onChange={(name) => onChange(GRID_PRESETS[name])}
      />
      <Field error={error} hint={t('grid.hint')}>
        <View>
          <Stack row spread aria-hidden style={styles.scale}>
            {MARKED_HOURS.map((hour) => (
              <Text key={hour} variant="caption">
                {hour}
              </Text>
            ))}
          </Stack>
          {grid.map((hours, day) => (
            <View key={day} style={styles.row}>
              <DayToggle
                day={day}
                hours={hours}
                onChange={(open) => onChange(withDay(grid, day, open))}
              />
              <DayStrip
                hours={hours}
                label={`${t(`days.${day}`)}: ${hoursText(hours, t)}`}
                onPress={() => setEditedDay(day)}
                onDragStart={() => (beforeDrag.current = grid)}
                onDrag={(drag) => paint(day, drag)}
              />
            </View>
          ))}
        </View>
      </Field>
      {editedDay !== null && (
        <DayHoursDialog
          grid={grid}
          day={editedDay}
          onChange={onChange}
          onClose={() => setEditedDay(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  scale: { marginLeft: DAY_WIDTH },
  row: { flexDirection: 'row' },
  day: {
    width: DAY_WIDTH,
    height: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});

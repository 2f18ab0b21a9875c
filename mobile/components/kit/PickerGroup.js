import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type } from '../../utils/theme';
import { fieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function OptionPicker({ column: { label, value, options, onChange }, ...picker }) {
  return (
    <Picker
      aria-label={label}
      selectedValue={String(value ?? '')}
      onValueChange={(_, index) => onChange(options[index].value)}
      {...picker}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value ?? ''}
          label={option.label}
          value={String(option.value ?? '')}
        />
      ))}
    </Picker>
  );
}

// The iOS picker is a tall wheel, so it stays folded away until its pill is tapped.
function Wheels({ label, summary, columns, wrong, disabled }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={summary}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => setOpen(!open)}
        style={[fieldStyles.pill, open && fieldStyles.focused, wrong && fieldStyles.wrong]}
      >
        <Text variant="row" style={styles.summary}>
          {summary}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && (
        <View style={styles.wheels}>
          {columns.map((column) => (
            <OptionPicker
              key={column.label}
              column={column}
              itemStyle={type.row}
              style={{ flex: column.flex ?? 1 }}
            />
          ))}
        </View>
      )}
    </>
  );
}

// Each menu lies unseen over a pill of ours, so that it looks the same on Android and in a browser.
function Menus({ columns, wrong, disabled }) {
  const [focused, setFocused] = useState(null);
  return (
    <View style={styles.menus}>
      {columns.map((column) => (
        <View
          key={column.label}
          style={[
            fieldStyles.pill,
            styles.menuPill,
            { flexGrow: column.flex ?? 1 },
            focused === column.label && fieldStyles.focused,
            wrong && fieldStyles.wrong,
          ]}
        >
          <Text
            aria-hidden
            variant="row"
            numberOfLines={1}
            color={disabled ? 'secondary' : 'text'}
            style={styles.summary}
          >
            {column.options.find((option) => option.value === column.value)?.label ??
              column.options[0]?.label}
          </Text>
          <Icon name="chevron-down" size={18} />
          <View style={styles.unseen}>
            <OptionPicker
              column={column}
              enabled={!disabled}
              prompt={column.label}
              onFocus={() => setFocused(column.label)}
              onBlur={() => setFocused(null)}
              style={styles.menu}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The platform's pickers side by side. A column is `{label, value, options, onChange, flex}`. */
export const PickerGroup = Platform.OS === 'ios' ? Wheels : Menus;

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  wheels: { flexDirection: 'row' },
  menus: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  menuPill: { maxWidth: '100%', gap: space.xs, paddingRight: space.s },
  unseen: { ...StyleSheet.absoluteFill, opacity: 0, overflow: 'hidden', borderRadius: radii.pill },
  menu: { flex: 1, minHeight: sizes.touch, fontSize: type.row.fontSize, color: colors.text },
});

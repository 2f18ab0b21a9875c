import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../utils/theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small pill. `role` is 'button', 'checkbox' or 'radio'; `floating` is for use over the map. */
export function Chip({
  label,
  icon,
  selected = false,
  role = 'button',
  floating,
  onPress,
  style,
  ...rest
}) {
  const ink = selected ? 'white' : 'brand';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, floating && styles.floating, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a few `options`, which are `{value, label, icon, disabled}`. */
export function ChoiceChips({ label, hideLabel, value, options, onChange, error, hint, disabled }) {
  return (
    <Field label={hideLabel ? null : label} error={error} hint={hint}>
      <Stack row wrap gap="s" role="radiogroup" aria-label={label}>
        {options.map(({ value: choice, ...chip }) => (
          <Chip
            key={String(choice)}
            role="radio"
            selected={choice === value}
            disabled={disabled}
            onPress={() => onChange(choice)}
            {...chip}
          />
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  floating: { backgroundColor: colors.white, ...shadows.card },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1, fontWeight: '600' },
});

import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = { primary: 'white', secondary: 'brand', plain: 'brand', destructive: 'red' };

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  style,
  ...rest
}) {
  const ink = INKS[variant];
  return (
    <Touchable
      aria-busy={Boolean(busy)}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button. `variant` is 'plain', 'grey' or 'floating' (white, for use over the map). */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'brand',
  size = 24,
  style,
  ...rest
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, styles[variant], style]}
      {...rest}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.l },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  secondary: { borderWidth: 1, borderColor: colors.brand },
  round: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grey: { backgroundColor: colors.field },
  floating: { backgroundColor: colors.white, ...shadows.floating },
});

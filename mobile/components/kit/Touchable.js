import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims while pressed, and further while disabled. */
export function Touchable({ role = 'button', style, disabled, ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../utils/theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** The label above any control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text variant="small" color="red" role="alert">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="small">{hint}</Text>}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  pill: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.brand },
  wrong: { borderColor: colors.red },
});

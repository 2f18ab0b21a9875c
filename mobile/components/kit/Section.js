import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../utils/theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const Divider = () => <View style={styles.divider} />;

/** Rows with hairlines between them. */
export function Rows({ children }) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A heading in capitals over its content, with an optional `action` beside it. */
export function Section({ title, action, children }) {
  return (
    <Stack gap="s" style={styles.section}>
      <Stack row spread>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </Stack>
      {children}
    </Stack>
  );
}

export function Card({ onPress, tinted, style, ...rest }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      onPress={onPress && (() => onPress())}
      style={[styles.card, tinted ? styles.tinted : styles.raised, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
  section: { marginTop: space.section - space.l },
  title: { flexShrink: 1 },
  card: { padding: space.l, gap: space.m, borderRadius: radii.card },
  raised: {
    backgroundColor: colors.white,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    ...shadows.card,
  },
  tinted: { backgroundColor: colors.figures },
});

import { StyleSheet, View } from 'react-native';
import { errorText } from '../../utils/i18n';
import { radii, space, tones } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  red: 'alert-circle-outline',
  amber: 'alert-outline',
  green: 'check-circle-outline',
};

/** A tinted message within a page. `children` go below the text, such as a button. */
export function Note({
  tone = 'brand',
  icon = ICONS[tone] ?? 'information-outline',
  title,
  message,
  children,
  ...rest
}) {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.note, { backgroundColor: ground }]} {...rest}>
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.words}>
        {Boolean(title) && (
          <Text variant="strong" style={{ color: ink }}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text>{message}</Text>}
        {children}
      </View>
    </View>
  );
}

/** Says why a call failed, and is nothing while `error` is unset. */
export function ErrorNote({ error, namespace, values, ...note }) {
  if (!error) return null;
  return (
    <Note role="alert" tone="red" message={errorText(error, { namespace, values })} {...note} />
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radii.card },
  words: { flex: 1, gap: space.xs },
});

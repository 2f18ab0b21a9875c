import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../utils/theme';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';

/** A brand strip for what affects the whole screen, with one optional action. */
export function Banner({ icon, message, actionLabel, onAction }) {
  return (
    <View role="status" style={styles.banner}>
      {icon && <Icon name={icon} size={20} color="white" />}
      <Text variant="label" color="white" style={styles.message}>
        {message}
      </Text>
      {onAction && <Chip floating label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    paddingLeft: space.l,
    borderRadius: radii.card,
    backgroundColor: colors.brand95,
    ...shadows.floating,
  },
  message: { flex: 1 },
  action: { maxWidth: '50%' },
});

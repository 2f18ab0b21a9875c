import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../utils/theme';

/** A bar filled to a `share` from 0 to 1. The text beside it carries the meaning. */
export function Meter({ share }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(1, share) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.brand12,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.brand },
});

import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../utils/theme';

/** The ground of a floating bar: blur under a near-opaque base, with `children` as its tint. */
export function Frost({ style, children }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.frost, style]}>
      <BlurView intensity={40} tint="light" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.base]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frost: { overflow: 'hidden', pointerEvents: 'none' },
  base: { backgroundColor: colors.frost },
});

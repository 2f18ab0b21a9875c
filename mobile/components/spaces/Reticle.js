import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../utils/theme';

const PULSE_MS = 1800;
const RING = 40;
const TICK_ANGLES = ['0deg', '90deg', '180deg', '270deg'];

/** Marks the centre of the map that it lies over. */
export function Reticle() {
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_MS, useNativeDriver }),
    );
    pulse.start();
    AccessibilityInfo.isReduceMotionEnabled().then((still) => still && pulse.stop());
    return () => pulse.stop();
  }, [phase]);

  const over = (...outputRange) => phase.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
      <Animated.View
        style={[styles.pulse, { opacity: over(0.35, 0), transform: [{ scale: over(0.4, 2) }] }]}
      />
      <View style={styles.ring} />
      {TICK_ANGLES.map((rotate) => (
        <View
          key={rotate}
          style={[styles.tick, { transform: [{ rotate }, { translateY: -RING / 2 - 4 }] }]}
        />
      ))}
      <View style={styles.dot} />
    </View>
  );
}

const disc = (size) => ({
  position: 'absolute',
  width: size,
  height: size,
  borderRadius: radii.pill,
});

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pulse: { ...disc(RING), backgroundColor: colors.red },
  ring: { ...disc(RING), borderWidth: 1.5, borderColor: colors.red },
  tick: { ...disc(2), height: 9, backgroundColor: colors.red },
  dot: { ...disc(10), backgroundColor: colors.red },
});

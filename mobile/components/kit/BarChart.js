import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/theme';
import { Text } from './Text';

const MAX_LABELS = 4;

/**
 * Upright `bars`, which are `{label, value, valueLabel, color}`. `label` names the chart, and a
 * screen reader hears every bar. Of many bars, only some are labelled and the tallest shows its value.
 */
export function BarChart({ label, bars, height = 110, color = 'brand' }) {
  const highest = Math.max(0, ...bars.map((bar) => bar.value));
  const tallest = bars.findIndex((bar) => bar.value === highest);
  const labelEvery = Math.ceil(bars.length / MAX_LABELS);
  const spoken = bars.map((bar) => `${bar.label}: ${bar.valueLabel}`).join(', ');
  const caption = (text) => (
    <Text
      variant="caption"
      center
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.caption}
    >
      {text || '\u00a0'}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={`${label}. ${spoken}`} style={styles.chart}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.column}>
          {caption(bar.value > 0 && (bars.length <= 4 || index === tallest) && bar.valueLabel)}
          <View
            style={[
              styles.bar,
              bar.value > 0 && {
                height: Math.max(3, (bar.value / highest) * height),
                backgroundColor: colors[bar.color ?? color],
              },
            ]}
          />
          {caption((bars.length - 1 - index) % labelEvery === 0 && bar.label)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.s,
  },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.xs },
  bar: {
    width: '100%',
    maxWidth: 36,
    height: 2,
    borderRadius: 4,
    backgroundColor: colors.hairline,
  },
  caption: { width: 80, maxWidth: 80 },
});

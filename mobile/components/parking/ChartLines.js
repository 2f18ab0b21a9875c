import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../utils/theme';

export const PLOT_HEIGHT = 130;
const DOT = 7;
const STROKE = 2;

function Segment({ from, to, color }) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const style = {
    left: (from.x + to.x - length) / 2,
    top: (from.y + to.y - STROKE) / 2,
    width: length,
    backgroundColor: color,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
  return <View style={[styles.segment, style]} />;
}

/** Draws `series` of `{totals, color}` through the middles of equal columns. The first lies on top. */
export function ChartLines({ series, highest }) {
  const [width, setWidth] = useState(0);
  const pointsOf = (totals) =>
    totals.map((total, i) =>
      total === null
        ? null
        : { x: ((i + 0.5) * width) / totals.length, y: PLOT_HEIGHT * (1 - total / highest) },
    );
  return (
    <View
      aria-hidden
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 &&
        [...series].reverse().map(({ totals, color }) =>
          pointsOf(totals).map(
            (point, i, points) =>
              point && (
                <View key={`${color} ${i}`} style={styles.layer}>
                  {points[i + 1] && <Segment from={point} to={points[i + 1]} color={color} />}
                  <View
                    style={[
                      styles.dot,
                      { left: point.x - DOT / 2, top: point.y - DOT / 2, backgroundColor: color },
                    ]}
                  />
                </View>
              ),
          ),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    height: PLOT_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
  segment: { position: 'absolute', height: STROKE },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT },
});

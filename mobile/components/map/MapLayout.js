import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, mapColors, radii, shadows, sizes, space } from '../../utils/theme';

const CONTROLS_HEIGHT = sizes.field + sizes.touch + 3 * space.s;
const SUMMARY_HEIGHT = 72;
const LIST_SHARE = 0.62;

/**
 * `controls` float over the top of the map, and the `summary` over its foot, growing into a sheet
 * with a `list`. `renderMap` is told how much of the map they cover.
 */
export function MapLayout({ top, bottom, controls, summary, list, renderMap }) {
  const { height, fontScale } = useWindowDimensions();
  const sheetHeight = Math.round(height * LIST_SHARE);
  const covered = {
    top: top + CONTROLS_HEIGHT + space.gutter,
    bottom: bottom + Math.round(SUMMARY_HEIGHT * Math.max(1, fontScale)),
  };
  // The map slides up with the list, so that its centre stays in sight.
  const slide = list && { transform: [{ translateY: (covered.bottom - sheetHeight) / 2 }] };
  const shape = list
    ? [styles.sheet, { height: sheetHeight }]
    : [styles.card, { bottom: bottom + space.s }];
  return (
    <View style={styles.screen}>
      <View style={[styles.over, styles.controls, { top }]}>{controls}</View>
      <View style={[styles.over, styles.results, shape]}>
        {summary}
        {list}
      </View>
      <View style={[StyleSheet.absoluteFill, slide]}>{renderMap(covered)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', alignItems: 'center', backgroundColor: mapColors.ground },
  over: { position: 'absolute', zIndex: 1, width: '100%', maxWidth: sizes.column },
  controls: { pointerEvents: 'box-none' },
  results: { backgroundColor: colors.white, ...shadows.floating },
  card: { width: '94%', borderRadius: radii.card },
  sheet: { bottom: 0, borderTopLeftRadius: radii.dialog, borderTopRightRadius: radii.dialog },
});

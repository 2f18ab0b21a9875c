import { GRID_HOURS, openRuns } from '@kerbwise/rules/availability';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../utils/theme';
import { Text, Touchable } from '../kit';

const DRAG_BEGINS = 8;
const SHORTEST_LABELLED_HOURS = 4;
const share = (hours) => `${(hours / GRID_HOURS) * 100}%`;

/**
 * One day's hours as bars. A sideways drag calls `onDragStart()` and then `onDrag({fromHour, toHour,
 * rows})`, where `rows` counts the days that the finger has moved down. Upright drags scroll the page.
 */
export function DayStrip({ hours, label, onPress, onDragStart, onDrag }) {
  const width = useRef(0);
  const touch = useRef(null);

  const hourAt = (x) => Math.floor((x / width.current) * GRID_HOURS);
  const movement = ({ nativeEvent: { pageX, pageY } }) => ({
    dx: pageX - touch.current.pageX,
    dy: pageY - touch.current.pageY,
  });

  function follow(event) {
    const { dx, dy } = movement(event);
    const { locationX } = touch.current;
    onDrag({
      fromHour: Math.max(0, Math.min(GRID_HOURS - 1, hourAt(locationX))),
      toHour: hourAt(locationX + dx),
      rows: Math.round(dy / sizes.touch),
    });
  }

  const gesture = {
    onStartShouldSetResponderCapture({ nativeEvent: { locationX, pageX, pageY } }) {
      touch.current = { locationX, pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      if (!touch.current) return false;
      const { dx, dy } = movement(event);
      return Math.abs(dx) > Math.max(DRAG_BEGINS, Math.abs(dy));
    },
    onResponderGrant(event) {
      touch.current.dragged = true;
      onDragStart();
      follow(event);
      // Keeps Android's scroll view from taking the drag over.
      return true;
    },
    onResponderMove: follow,
    onResponderTerminationRequest: () => false,
    // A browser sends a click after the drag, which must still find `dragged` set.
    onResponderRelease: () => setTimeout(() => (touch.current = null)),
    onResponderTerminate: () => (touch.current = null),
  };

  return (
    <View
      testID="day-strip"
      style={styles.strip}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      {...gesture}
    >
      <Touchable
        aria-label={label}
        onPress={() => !touch.current?.dragged && onPress()}
        style={styles.target}
      >
        <View aria-hidden style={styles.track}>
          {openRuns(hours).map(({ from, to }) => (
            <View key={from} style={[styles.run, { left: share(from), width: share(to - from) }]}>
              {to - from >= SHORTEST_LABELLED_HOURS && (
                <Text variant="caption" color="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {`${from}–${to}`}
                </Text>
              )}
            </View>
          ))}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, userSelect: 'none' },
  target: { height: sizes.touch, paddingVertical: space.xs, touchAction: 'pan-y' },
  track: {
    flex: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.list,
    backgroundColor: colors.field,
  },
  run: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
});

import { memo, useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { PIN, PIN_TONES, lookOf, pinLevel, pinSize } from '../../utils/map/pinLook';
import { colors } from '../../utils/theme';
import { Icon } from '../kit';

// Google places a marker by its anchor, and Apple by an offset of its centre.
const AT_TIP = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN.touch / 2 } };
const AT_CENTRE = { anchor: { x: 0.5, y: 0.5 } };

function Pin({ pin, onPress }) {
  const marker = useRef(null);
  const redraw = () => marker.current?.redraw();
  // The map keeps a picture of the view, and takes a new one only when it is told to.
  useEffect(redraw, [pin]);

  const { fill, ink } = PIN_TONES[pin.tone];
  const { width, height } = pinSize(pin);
  const bubble = pin.shape === 'bubble';
  const size = bubble ? [styles.bubble, { height }] : { width, height };
  return (
    <Marker
      ref={marker}
      identifier={pin.id}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      {...(bubble ? AT_TIP : AT_CENTRE)}
      zIndex={pinLevel(pin)}
      tracksViewChanges={false}
      accessibilityRole="button"
      accessibilityLabel={pin.label}
      onPress={() => onPress(pin.id)}
    >
      <View collapsable={false} style={[styles.touch, bubble && styles.standing]} onLayout={redraw}>
        {bubble && <View style={[styles.tail, { backgroundColor: fill }]} />}
        <View
          style={[styles.body, size, pin.shape === 'dot' && styles.dot, { backgroundColor: fill }]}
        >
          {pin.glyphs.map((name) => (
            <Icon key={name} name={name} size={PIN.glyph} color={ink} />
          ))}
          {pin.text !== '' && (
            <Text allowFontScaling={false} style={[styles.text, { color: ink }]}>
              {pin.text}
            </Text>
          )}
        </View>
      </View>
    </Marker>
  );
}

const alike = ({ pin: a, onPress }, { pin: b, onPress: next }) =>
  onPress === next &&
  a.lat === b.lat &&
  a.lng === b.lng &&
  a.label === b.label &&
  lookOf(a) === lookOf(b);

export const PinMarker = memo(Pin, alike);

const styles = StyleSheet.create({
  touch: {
    minWidth: PIN.touch,
    minHeight: PIN.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  standing: { justifyContent: 'flex-end', paddingBottom: PIN.tail },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: PIN.touch,
    borderWidth: PIN.rim,
    borderColor: colors.lilac,
  },
  bubble: { paddingHorizontal: PIN.padding },
  dot: { borderColor: colors.brand },
  tail: {
    position: 'absolute',
    bottom: 2,
    width: 11,
    height: 11,
    borderWidth: PIN.rim,
    borderColor: colors.lilac,
    transform: [{ rotate: '45deg' }],
  },
  text: { fontSize: PIN.text, fontWeight: '700' },
});

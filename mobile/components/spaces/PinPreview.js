import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STREET_ZOOM } from '../../utils/map/view';
import { colors, radii, shadows, space } from '../../utils/theme';
import { Icon, Stack, Text, Touchable } from '../kit';
import { MapCanvas } from '../map/MapCanvas';

const PIN = 36;

/** A still map with the pin. The button covers it, so that a drag here scrolls the form. */
export function PinPreview({ pin: { lat, lng }, onPress }) {
  const { t } = useTranslation('spaces');
  const focus = useMemo(() => ({ lat, lng, zoom: STREET_ZOOM }), [lat, lng]);
  return (
    <View style={styles.frame}>
      <MapCanvas focus={focus} label={t('pin.map')} />
      <Touchable onPress={onPress} style={[StyleSheet.absoluteFill, styles.cover]}>
        <View style={styles.pin}>
          <Icon name="map-marker" size={PIN} color="red" />
        </View>
        <Stack row gap="xs" style={styles.tag}>
          <Icon name="crosshairs" size={16} />
          <Text variant="label" color="brand">
            {t('pin.adjust')}
          </Text>
        </Stack>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 150, overflow: 'hidden', borderRadius: radii.card },
  cover: { alignItems: 'center', justifyContent: 'center' },
  pin: { marginBottom: PIN },
  tag: {
    position: 'absolute',
    top: space.s,
    right: space.s,
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    ...shadows.card,
  },
});

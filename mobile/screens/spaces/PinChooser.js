import { distanceM } from '@kerbwise/rules/geo';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describePoint } from '../../api/spaces';
import { Button, ErrorNote, IconButton, Stack, Text } from '../../components/kit';
import { MapCanvas } from '../../components/map/MapCanvas';
import { Reticle } from '../../components/spaces/Reticle';
import { usePosition } from '../../context/PositionContext';
import { EUROPE, STREET_ZOOM } from '../../utils/map/view';
import { colors, radii, shadows, space } from '../../utils/theme';

const ENTRANCE_ZOOM = 17;
// A map rounds its centre to a pixel. That must not send a live space back to review.
const UNMOVED_M = 1;
const WIDEST_USABLE_ZOOM = STREET_ZOOM - 1;

const focusOn = ({ lat, lng, kind }) => ({
  lat,
  lng,
  zoom: kind === 'town' ? STREET_ZOOM : ENTRANCE_ZOOM,
});

/** A full-screen map to move under the reticle. `onChoose` gets the point with its address and region. */
export function PinChooser({ near, onChoose, onClose }) {
  const { t } = useTranslation('spaces');
  const insets = useSafeAreaInsets();
  const { position, status, locate } = usePosition();
  const [focus, setFocus] = useState(() => (near ? focusOn(near) : EUROPE));
  const [view, setView] = useState(focus);
  const [locating, setLocating] = useState(false);
  const lookup = useMutation({ mutationFn: describePoint });
  const closeEnough = view.zoom >= WIDEST_USABLE_ZOOM;

  useEffect(() => {
    if (!locating || !position) return;
    setFocus(focusOn(position));
    setLocating(false);
  }, [locating, position]);

  function goToPosition() {
    setLocating(true);
    locate();
  }

  function choose() {
    const unmoved = near && distanceM(near, view) < UNMOVED_M;
    const [lat, lng] = [view.lat, view.lng].map((degrees) => Number(degrees.toFixed(6)));
    lookup.mutate(unmoved ? near : { lat, lng }, { onSuccess: onChoose });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('pin.title')}
      onRequestClose={onClose}
    >
      <View style={styles.map}>
        <MapCanvas focus={focus} onViewChange={setView} position={position} label={t('pin.map')} />
        <Reticle />
        <Stack row gap="s" style={[styles.top, { top: insets.top + space.m }]}>
          <IconButton
            icon="close"
            variant="floating"
            label={t('actions.close')}
            onPress={onClose}
          />
          <View style={styles.hint}>
            <Text variant="label" center aria-live="polite">
              {t(closeEnough ? 'pin.hint' : 'pin.zoomIn')}
            </Text>
          </View>
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            label={t('pin.locate')}
            onPress={goToPosition}
          />
        </Stack>
      </View>
      <Stack gap="s" style={[styles.footer, { paddingBottom: insets.bottom + space.m }]}>
        {locating && ['denied', 'lost'].includes(status) && (
          <Text variant="small" center>
            {t('pin.noPosition')}
          </Text>
        )}
        <ErrorNote error={lookup.error} namespace="spaces" />
        <Button
          label={t('pin.confirm')}
          disabled={!closeEnough}
          busy={lookup.isPending}
          onPress={choose}
        />
      </Stack>
    </Modal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  top: { position: 'absolute', left: space.m, right: space.m, pointerEvents: 'box-none' },
  hint: {
    flex: 1,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    ...shadows.floating,
  },
  footer: { paddingTop: space.m, paddingHorizontal: space.gutter, backgroundColor: colors.white },
});

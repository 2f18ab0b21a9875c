import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../utils/theme';
import { Banner, Icon, Text } from '../kit';

function MapNote({ icon, message }) {
  return (
    <View role="status" style={styles.note}>
      <Icon name={icon} size={16} color="amberText" />
      <Text variant="label" color="amberText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** What the map is not showing, and why. `positionTrouble` is `denied`, `lost` or unset. */
export const MapNotes = memo(function MapNotes({
  positionTrouble,
  onLocate,
  unavailableProviders,
  truncated,
  staleAge,
}) {
  const { t } = useTranslation('map');
  return (
    <View style={styles.notes}>
      {positionTrouble && (
        <Banner
          icon="crosshairs-off"
          message={t(`position.${positionTrouble}`)}
          actionLabel={t(positionTrouble === 'denied' ? 'position.enable' : 'actions.retry')}
          onAction={onLocate}
        />
      )}
      {unavailableProviders.length > 0 && (
        <MapNote
          icon="alert-outline"
          message={t('notes.partial', { names: unavailableProviders.join(', ') })}
        />
      )}
      {staleAge && <MapNote icon="history" message={t('notes.stale', { age: staleAge })} />}
      {truncated && <MapNote icon="magnify-plus-outline" message={t('notes.truncated')} />}
    </View>
  );
});

const styles = StyleSheet.create({
  notes: { gap: space.s, marginHorizontal: space.m, pointerEvents: 'box-none' },
  note: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s - 2,
    borderRadius: radii.card,
    backgroundColor: colors.amberWash,
    pointerEvents: 'none',
    ...shadows.card,
  },
  message: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../utils/theme';
import { Badge, Chip, ErrorNote, IconButton, Stack, Text, Touchable } from '../kit';
import { SpacePhoto } from './SpacePhoto';

/** `uploads` is what `usePhotoUploads` gives. The first photo is the cover. */
export function PhotoFields({ uploads: { photos, waiting, room, error, add }, onChange }) {
  const { t } = useTranslation('spaces');
  const without = (id) => photos.map((photo) => photo.id).filter((other) => other !== id);
  return (
    <Stack>
      <Text variant="small">{t('photos.hint')}</Text>
      {photos.length + waiting > 0 && (
        <Stack row wrap gap="s">
          {photos.map(({ id, source }, index) => (
            <View key={id} style={styles.tile}>
              <Touchable
                aria-label={t('photos.makeCover', { number: index + 1 })}
                onPress={() => onChange([id, ...without(id)])}
                style={styles.fill}
              >
                <SpacePhoto source={source} style={styles.fill} />
              </Touchable>
              {index === 0 && (
                <View style={styles.cover}>
                  <Badge label={t('photos.cover')} />
                </View>
              )}
              <IconButton
                icon="close"
                size={20}
                variant="floating"
                label={t('photos.remove', { number: index + 1 })}
                onPress={() => onChange(without(id))}
                style={styles.remove}
              />
            </View>
          ))}
          {Array.from({ length: waiting }, (_, index) => (
            <View key={index} style={[styles.tile, styles.waiting]}>
              <ActivityIndicator aria-label={t('photos.uploading')} color={colors.brand} />
            </View>
          ))}
        </Stack>
      )}
      <ErrorNote error={error} namespace="spaces" title={t('photos.notAdded')} />
      {room > 0 && (
        <Stack row wrap gap="s">
          <Chip icon="image-plus" label={t('photos.choose')} onPress={() => add('library')} />
          {Platform.OS !== 'web' && (
            <Chip icon="camera-outline" label={t('photos.take')} onPress={() => add('camera')} />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48%', aspectRatio: 4 / 3 },
  fill: { flex: 1 },
  waiting: { justifyContent: 'center', borderRadius: radii.list, backgroundColor: colors.field },
  cover: { position: 'absolute', left: space.xs, bottom: space.xs, pointerEvents: 'none' },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
});

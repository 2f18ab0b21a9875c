import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../utils/theme';
import { Dialog, Touchable } from '../kit';
import { SpacePhoto } from './SpacePhoto';

/** `photos` are `{small, large}` sources. A tap shows one whole. */
export function PhotoGallery({ photos }) {
  const { t } = useTranslation('spaces');
  const [opened, setOpened] = useState(null);
  const labelOf = (index) => t('info.photo', { number: index + 1, total: photos.length });
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {photos.map(({ small }, index) => (
          <Touchable
            key={small.cacheKey}
            aria-label={labelOf(index)}
            onPress={() => setOpened(index)}
          >
            <SpacePhoto source={small} style={styles.small} />
          </Touchable>
        ))}
      </ScrollView>
      {photos[opened] && (
        <Dialog title={labelOf(opened)} onClose={() => setOpened(null)}>
          <SpacePhoto
            source={photos[opened].large}
            label={labelOf(opened)}
            fit="contain"
            style={styles.large}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.s },
  small: { width: 200, height: 150 },
  large: { width: '100%', aspectRatio: 1 },
});

import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../utils/theme';
import { Icon } from '../kit';

/** A photo over a tinted ground, whose icon shows while there is none. */
export function SpacePhoto({ source, label = '', icon = 'image-outline', fit = 'cover', style }) {
  return (
    <View style={[styles.ground, style]}>
      <Icon name={icon} size={28} />
      {source && (
        <Image
          source={source}
          recyclingKey={source.cacheKey}
          alt={label}
          accessibilityLabel={label}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.list,
    backgroundColor: colors.brand8,
  },
});

import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/theme';
import { Text } from '../kit';

/** A number plate, drawn as on the car so that a wrong one stands out. */
export function Plate({ plate, country, large }) {
  return (
    <View style={styles.plate}>
      {Boolean(country) && (
        <View style={styles.band}>
          <Text variant="tab" color="white">
            {country}
          </Text>
        </View>
      )}
      <Text variant={large ? 'large' : 'strong'} style={styles.number}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colors.text,
    backgroundColor: colors.white,
  },
  band: { justifyContent: 'flex-end', padding: 3, backgroundColor: colors.wordmark },
  number: {
    flexShrink: 1,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    fontWeight: '700',
    letterSpacing: 1,
  },
});

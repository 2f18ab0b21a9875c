import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { creditLink, uniqueCredits } from '../../utils/map/credits';
import { space } from '../../utils/theme';
import { Text } from '../kit';

/** The sources of what is shown, in a line. With `bottom` it sits in the map's corner. */
export function MapCredits({ credits = [], bottom }) {
  if (credits.length === 0) return null;
  const cornered = bottom !== undefined;
  return (
    <Text
      variant="caption"
      numberOfLines={cornered ? 2 : undefined}
      style={cornered && [styles.corner, { bottom: bottom + space.xs }]}
    >
      {uniqueCredits(credits).map((credit, index) => (
        <Fragment key={credit.text}>
          {index > 0 && ' · '}
          <Text variant="caption" style={cornered && styles.tiny} {...creditLink(credit)}>
            {credit.text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: space.gutter,
    maxWidth: '62%',
    textAlign: 'right',
    fontSize: 10,
  },
  tiny: { fontSize: 10 },
});

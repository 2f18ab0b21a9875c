import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme';
import { Card } from './Section';
import { Text } from './Text';

/** A tinted panel of `figures`, which are `{value, label, color}`. */
export function Figures({ figures, style, ...card }) {
  return (
    <Card tinted style={[styles.panel, style]} {...card}>
      {figures.map(({ value, label, color }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="figure" color={color} center>
            {value}
          </Text>
          <Text variant="caption" center>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, minWidth: 80, maxWidth: '100%', gap: space.xs / 2 },
});

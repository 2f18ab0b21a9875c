import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label at the left and a value at the right. With `onPress` it leads somewhere. */
export function Row({ icon, label, detail, value, trailing, strong, onPress, style, ...rest }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, style]} onPress={onPress && (() => onPress())} {...rest}>
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <View style={styles.words}>
          <Text variant={strong ? 'strong' : 'row'}>{label}</Text>
          {Boolean(detail) && <Text variant="small">{detail}</Text>}
        </View>
        {value != null && (
          <Text
            variant={strong ? 'figure' : 'row'}
            color={strong ? 'brand' : 'secondary'}
            style={styles.value}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="secondary" />)}
    </Frame>
  );
}

export function SwitchRow({ label, value, onChange, disabled, ...row }) {
  const control = (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ true: colors.brand, false: colors.secondary }}
      thumbColor={colors.white}
      activeThumbColor={colors.white}
      hitSlop={space.m}
    />
  );
  return <Row label={label} trailing={control} {...row} />;
}

export function CheckboxRow({ value, onChange, ...row }) {
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} />}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '60%', textAlign: 'right' },
});

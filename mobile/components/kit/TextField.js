import { minorDigits } from '@kerbwise/rules/money';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, space, type } from '../../utils/theme';
import { Field, fieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** Other props, `ref` included, go to the `TextInput`. `trailing` is shown at the pill's end. */
export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const marks = [focused && fieldStyles.focused, Boolean(error) && fieldStyles.wrong];
  return (
    <Field label={hideLabel ? null : label} error={error} hint={hint} style={style}>
      <View style={[fieldStyles.pill, input.multiline && styles.box, ...marks]}>
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          style={[styles.input, input.multiline && styles.lines]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

/** Holds the amount as typed. `parseMoney` reads it. */
export function MoneyField({ currency, ...field }) {
  return (
    <TextField
      inputMode={minorDigits(currency) > 0 ? 'decimal' : 'numeric'}
      maxLength={14}
      trailing={<Text color="secondary">{currency}</Text>}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.row,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  box: { borderRadius: radii.card },
  lines: { minHeight: 96, paddingVertical: space.m, textAlignVertical: 'top' },
});

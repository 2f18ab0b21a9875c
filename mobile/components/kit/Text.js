import { Text as NativeText } from 'react-native';
import { colors, type } from '../../utils/theme';

/** `variant` names a style of the theme's `type`, and `color` one of its `colors`. */
export function Text({ variant = 'body', color, center, style, ...rest }) {
  const overrides = [color && { color: colors[color] }, center && { textAlign: 'center' }];
  return <NativeText style={[type[variant], ...overrides, style]} {...rest} />;
}

import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { colors } from '../../utils/theme';

/** Decoration only: what holds it carries the label. */
export function Icon({ name, size = 22, color = 'brand', style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}

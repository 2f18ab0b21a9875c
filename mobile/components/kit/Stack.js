import { View } from 'react-native';
import { space } from '../../utils/theme';

/** A column, or with `row` a centred row, whose `gap` names a size of the theme's `space`. */
export function Stack({ row, wrap, spread, grow, gap = 'm', style, ...rest }) {
  const layout = [
    { gap: space[gap] },
    row && { flexDirection: 'row', alignItems: 'center' },
    wrap && { flexWrap: 'wrap' },
    spread && { justifyContent: 'space-between' },
    grow && { flex: 1 },
  ];
  return <View style={[...layout, style]} {...rest} />;
}

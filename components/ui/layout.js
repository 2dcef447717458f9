import { View } from 'react-native';
import { SPACE } from '../../styles/tokens.js';

/** `spread` pushes the ends apart, and `wrap` lets large text move to a new line. */
export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    gap: SPACE[gap],
    justifyContent: spread ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]} {...props} />;
}

export function Column({ gap, fill, style, ...props }) {
  return <View style={[{ gap: SPACE[gap] }, fill && { flex: 1 }, style]} {...props} />;
}

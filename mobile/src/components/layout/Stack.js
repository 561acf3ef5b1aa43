import { View } from 'react-native';

import { useTheme } from '../../theme';

export function Stack({ gap = 'md', align, justify, flex, padding, style, ...props }) {
  const { spacing } = useTheme();
  const layout = {
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };

  return <View style={[layout, flex && { flex: 1 }, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };

  return <Stack gap={gap} align={align} style={[layout, style]} {...props} />;
}

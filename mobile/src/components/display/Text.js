import { Text as NativeText } from 'react-native';

import { useTheme } from '../../theme';

const HEADING_VARIANTS = ['title', 'headline', 'section', 'subsection'];

export const MAX_FONT_SCALE = 1.4;

export function Text({ variant = 'body', color = 'text', align, flex, tabular, style, ...props }) {
  const { colors, typography } = useTheme();

  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        flex && { flex: 1 },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}

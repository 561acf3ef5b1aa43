import { View } from 'react-native';

import { makeStyles, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';

export function Card({
  onPress,
  label,
  variant = 'default',
  padding = 'lg',
  gap = 'sm',
  style,
  ...props
}) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    { padding: spacing[padding], gap: spacing[gap] },
    style,
  ];

  if (onPress) {
    return <Touchable onPress={onPress} label={label} style={cardStyle} {...props} />;
  }
  return <View aria-label={label} style={cardStyle} {...props} />;
}

const useStyles = makeStyles(({ colors, radii }) => ({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  default: { backgroundColor: colors.card, borderColor: colors.border },
  inset: { backgroundColor: colors.inset, borderColor: colors.inset },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
  highlighted: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  outlined: { backgroundColor: colors.card, borderColor: colors.accent },
}));

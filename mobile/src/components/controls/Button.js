import { ActivityIndicator } from 'react-native-paper';

import { makeStyles, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'inset', foreground: 'text' },
  outline: { background: 'transparent', foreground: 'text', border: 'border' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  tinted: { background: 'accentTint', foreground: 'accentText' },
  danger: { background: 'errorTint', foreground: 'error' },
  text: { background: 'transparent', foreground: 'accentText' },
};

function getColorKeys(variant, disabled) {
  if (!disabled) {
    return VARIANTS[variant];
  }
  return { background: variant === 'text' ? 'transparent' : 'inset', foreground: 'textTertiary' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  rounded = false,
  flex = false,
  accessibilityLabel = label,
  style,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = Boolean(loading) || isPending;
  const {
    background,
    foreground,
    border = 'transparent',
  } = getColorKeys(variant, disabled && !isBusy);
  const iconSize = size === 'large' ? 20 : 18;

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={handlePress}
      disabled={Boolean(disabled) || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        rounded && styles.rounded,
        flex && styles.flex,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={iconSize} color={colors[foreground]} />}
      {icon && !isBusy ? <Icon name={icon} size={iconSize} color={foreground} /> : null}
      <Text
        variant={size === 'large' ? 'cardTitle' : 'label'}
        color={foreground}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && !isBusy ? (
        <Icon name={trailingIcon} size={iconSize} color={foreground} />
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.button, gap: spacing.sm, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md },
  rounded: { borderRadius: radii.pill },
  flex: { flex: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
}));

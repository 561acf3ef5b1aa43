import { Badge as PaperBadge } from 'react-native-paper';

import { makeStyles, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

const MAX_BADGE_COUNT = 99;

const VARIANTS = {
  default: { background: 'inset', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  overlay: { background: 'overlay', foreground: 'onOverlay' },
  plain: { background: 'transparent', foreground: 'text' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'default',
  badgeCount = 0,
  disabled,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isPending, handlePress } = usePendingPress(onPress);
  const { background, foreground } = VARIANTS[variant];
  const isDisabled = Boolean(disabled) || isPending;

  return (
    <Touchable
      label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      onPress={handlePress}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={foreground} />
      {badgeCount > 0 && (
        <PaperBadge allowFontScaling={false} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </PaperBadge>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, fonts, radii, sizes, typography }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    backgroundColor: colors.counter,
    color: colors.onOverlay,
    fontFamily: fonts.bold,
    fontSize: typography.caption.fontSize,
  },
}));

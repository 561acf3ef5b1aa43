import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../theme';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

const DISPLAY_DURATION_MS = 4000;

const ICONS = { success: 'check', info: 'information-outline', error: 'alert-circle-outline' };

export function Toast({ toast, onTimeout }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeoutId = setTimeout(onTimeout, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, onTimeout]);

  return (
    <Animated.View
      pointerEvents="none"
      entering={FadeInUp.duration(180)}
      style={[styles.container, { top: insets.top }]}
    >
      <View accessible role="alert" style={styles.toast}>
        <IconTile icon={ICONS[toast.tone]} tone={toast.tone} size={32} rounded />
        <Text variant="label" flex>
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: spacing.md,
  },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
}));

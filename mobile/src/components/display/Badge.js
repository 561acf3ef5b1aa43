import { View } from 'react-native';

import { makeStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export function Badge({ label, tone = 'neutral', icon, iconSize = 14 }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} size={iconSize} color={foreground} /> : null}
      <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function LiveBadge() {
  return <Badge label="LIVE" tone="error" icon="circle" iconSize={8} />;
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
}));

import { View } from 'react-native';

import { makeStyles, useTheme } from '../../theme';
import { TextLink } from '../controls/TextLink';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

const DEFAULT_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export function Notice({ tone = 'neutral', title, message, icon, action }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  const backgroundColor = tone === 'neutral' ? colors.inset : colors[background];

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} color={foreground} />
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="meta" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <TextLink {...action} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
}));

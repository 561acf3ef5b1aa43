import { View } from 'react-native';

import { makeStyles } from '../../theme';
import { Text } from './Text';

export function StatStrip({ stats, bordered = true }) {
  const styles = useStyles();

  return (
    <View style={[styles.strip, bordered && styles.bordered]}>
      {stats.map(({ label, value, highlighted }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.separated]}>
          <Text
            variant="numeral"
            color={highlighted ? 'accentText' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text variant="caption" color="textTertiary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  strip: { flexDirection: 'row' },
  bordered: {
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  stat: { flex: 1, alignItems: 'center' },
  separated: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));

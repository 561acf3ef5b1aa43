import { View } from 'react-native';

import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.inset },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.accent },
}));

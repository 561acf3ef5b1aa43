import { ScrollView, View } from 'react-native';

import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';
import { useScrollToSelected } from './useScrollToSelected';

export function ContentTabs({ options, value, onChange }) {
  const styles = useStyles();
  const { scrollViewRef, recordLayout } = useScrollToSelected(value);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              label={option.label}
              onPress={() => onChange(option.value)}
              onLayout={(event) => recordLayout(option.value, event)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.page },
  content: { gap: spacing.xl, paddingHorizontal: spacing.gutter },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.accent },
}));

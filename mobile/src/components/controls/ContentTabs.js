import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { makeStyles, useTheme } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export function ContentTabs({ options, value, onChange }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const windowWidth = useWindowDimensions().width;

  function scrollTabIntoView({ nativeEvent: { layout } }) {
    const overflow = layout.x + layout.width + spacing.gutter - windowWidth;
    scrollViewRef.current?.scrollTo({ x: Math.max(overflow, 0), animated: false });
  }

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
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
              onLayout={isSelected ? scrollTabIntoView : undefined}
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

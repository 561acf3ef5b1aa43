import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { makeStyles, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const SPRING_CONFIG = { damping: 12, stiffness: 260, mass: 0.6 };

function Tab({ label, icon, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textTertiary';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? 1.1 : 1, SPRING_CONFIG) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={iconStyle}>
        <Icon name={icon} size={24} color={color} />
      </Animated.View>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={isSelected ? styles.selectedLabel : styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { spacing } = useTheme();
  const styles = useStyles();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIconName } = descriptors[route.key].options;
        return (
          <Tab
            key={route.key}
            label={title}
            icon={tabBarIconName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: { width: 18, height: 3, borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: colors.accent },
  label: { fontFamily: fonts.medium },
  selectedLabel: { fontFamily: fonts.bold },
}));

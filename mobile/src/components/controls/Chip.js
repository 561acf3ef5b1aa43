import { ScrollView, View } from 'react-native';

import { makeStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

// Fits the narrowest phone, also in a scrolling row, which sets no width of its own.
const MAX_CHIP_WIDTH = 260;

export function Chip({ label, icon, selected, onPress, disabled, role, onLayout }) {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';
  const capsule = (
    <View style={[styles.capsule, selected && styles.selected, disabled && styles.disabled]}>
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <Text variant="metaStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return capsule;
  }
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      {capsule}
    </Touchable>
  );
}

/** One scrolling line of chips that extends through the parent's gutter to the screen edges. */
export function ChipRow({ children, ...props }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    minHeight: 36,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  rowContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));

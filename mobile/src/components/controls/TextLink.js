import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

export function TextLink({ label, onPress, disabled, loading, accessibilityLabel = label }) {
  const styles = useStyles();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isDisabled = Boolean(disabled || loading || isPending);

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={handlePress}
      disabled={isDisabled}
      style={styles.link}
    >
      <Text variant="label" color={isDisabled ? 'textTertiary' : 'accentText'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  // The negative margin keeps the full touch target without making the parent row taller.
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

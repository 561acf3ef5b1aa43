import { Chip, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';

export function RemovableChip({ label, accessibilityLabel, onRemove }) {
  const styles = useStyles();

  return (
    <Touchable label={accessibilityLabel} onPress={onRemove} style={styles.touchTarget}>
      <Chip label={label} icon="close" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
}));

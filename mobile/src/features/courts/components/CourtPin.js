import { View } from 'react-native';
import { BallMark } from '../../../components';
import { makeStyles } from '../../../theme';

export function CourtPin({ isSelected }) {
  const styles = useStyles();

  return (
    <View style={[styles.pin, isSelected && styles.selected]}>
      <BallMark size={isSelected ? 24 : 17} color={isSelected ? 'onAccent' : 'accent'} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows }) => ({
  pin: {
    ...shadows.card,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: colors.onOverlay,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
  selected: { width: 44, height: 44, backgroundColor: colors.accent },
}));

import { View } from 'react-native';
import { Row } from '../../../components';
import { makeStyles } from '../../../theme';

const VISIBLE_RALLY_COUNT = 12;
const DOT_SIZE = 12;

/** The latest rallies, each in the color of its winner's key. */
export function RallyDots({ rallies }) {
  const styles = useStyles();
  return (
    <Row justify="center" style={styles.row}>
      {rallies.slice(-VISIBLE_RALLY_COUNT).map((side, index) => (
        <View key={index} style={[styles.dot, side === 'a' && styles.accentDot]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  row: { height: DOT_SIZE },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  accentDot: { backgroundColor: colors.accent },
}));

import { View } from 'react-native';

import { Row, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatSignedNumber } from '../../rankings/ratingText';
import { getOpposingSide, getSide } from '../matchState';

/** The win probability and the rating at stake, from the point of view of `side`. */
export function Stakes({ match, stakes, side }) {
  const styles = useStyles();
  const { winProbability, winChange, lossChange } = stakes[side];

  return (
    <>
      <Row gap="lg">
        <Text variant="bodyStrong" numberOfLines={1} flex>
          {getSide(match, side).name}
        </Text>
        <Text variant="bodyStrong" align="right" numberOfLines={1} flex>
          {getSide(match, getOpposingSide(side)).name}
        </Text>
      </Row>
      <Row gap="xs">
        <View style={[styles.share, styles.ownShare, { flex: winProbability }]} />
        <View style={[styles.share, { flex: 1 - winProbability }]} />
      </Row>
      <Row justify="space-between">
        <Text variant="meta" color="textSecondary">
          {Math.round(winProbability * 100)}% to win
        </Text>
        <Text variant="meta" color="textSecondary">
          {'Win '}
          <Text variant="metaStrong" color="success">
            {formatSignedNumber(winChange)}
          </Text>
          {' · Loss '}
          <Text variant="metaStrong" color="error">
            {formatSignedNumber(lossChange)}
          </Text>
        </Text>
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  share: { height: 6, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  ownShare: { backgroundColor: colors.accent },
}));

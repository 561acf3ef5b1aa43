import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../../../components';
import { getOpposingSide } from '../matchState';

function getScoreStyle({ isCurrentSet, isAhead, isCompact }) {
  if (isCurrentSet && !isCompact) {
    return { variant: 'numeral', color: isAhead ? 'accentText' : 'text' };
  }
  return {
    variant: isCompact ? 'metaStrong' : 'label',
    color: isAhead ? 'accentText' : 'textSecondary',
  };
}

/** One side's points in each set. A side that won without playing gets a check mark. */
export function SetScores({ match, side, sets = match.sets, isCompact = false }) {
  if (sets.length === 0) {
    return match.winnerSide === side ? <Icon name="check" size={16} color="accentText" /> : null;
  }
  return (
    <Row gap="xs">
      {sets.map((set, index) => {
        const isCurrentSet = match.status === 'live' && index === sets.length - 1;
        const isAhead = set[side] > set[getOpposingSide(side)];
        return (
          <Text
            key={index}
            {...getScoreStyle({ isCurrentSet, isAhead, isCompact })}
            align="right"
            tabular
            style={isCompact ? styles.compact : [styles.regular, isCurrentSet && styles.current]}
          >
            {set[side]}
          </Text>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: { minWidth: 18 },
  regular: { minWidth: 24 },
  current: { minWidth: 34 },
});

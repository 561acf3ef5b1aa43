import { View } from 'react-native';

import { Row, StatStrip, Text } from '../../../components';
import { makeStyles } from '../../../theme';

const FORM_MATCH_COUNT = 6;
const MARK_SIZE = 28;

export function ResultMark({ hasWon }) {
  const styles = useStyles();

  return (
    <View
      role="img"
      aria-label={hasWon ? 'Win' : 'Loss'}
      accessible
      style={[styles.mark, hasWon ? styles.win : styles.loss]}
    >
      <Text variant="captionStrong" color={hasWon ? 'success' : 'error'}>
        {hasWon ? 'W' : 'L'}
      </Text>
    </View>
  );
}

function formatWinRate({ wins, losses }) {
  return wins + losses > 0 ? `${Math.round((100 * wins) / (wins + losses))}%` : '–';
}

/** Shows dashes until `record` has loaded. */
export function TeamRecord({ record }) {
  const recentResults = record?.recentResults.slice(0, FORM_MATCH_COUNT).reverse() ?? [];

  return (
    <>
      <StatStrip
        stats={[
          { label: 'Wins', value: record?.wins ?? '–' },
          { label: 'Losses', value: record?.losses ?? '–' },
          { label: 'Win rate', value: record ? formatWinRate(record) : '–' },
          { label: 'Titles', value: record?.titleCount ?? '–' },
        ]}
      />
      {recentResults.length > 0 ? (
        <Row gap="xs">
          <Text variant="label" flex>
            Recent form
          </Text>
          {recentResults.map((result) => (
            <ResultMark key={result.matchId} hasWon={result.hasWon} />
          ))}
        </Row>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  mark: {
    minWidth: MARK_SIZE,
    minHeight: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  win: { backgroundColor: colors.successTint },
  loss: { backgroundColor: colors.errorTint },
}));

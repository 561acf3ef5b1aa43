import { useState } from 'react';

import { ChipGroup, SegmentedControl, Stack } from '../../../components';
import { makeStyles } from '../../../theme';
import { BracketCanvas } from '../bracket/BracketCanvas';
import { computeBracketLayout, groupRounds } from '../bracket/bracketLayout';
import {
  filterByStage,
  findCurrentMatch,
  isSelectionValid,
  selectMatch,
  selectTree,
} from '../bracket/bracketSelection';
import { useViewerRegistrationId } from '../hooks/useViewerRegistrationId';

const STAGE_OPTIONS = [
  { value: 'gold', label: 'Gold' },
  { value: 'silver', label: 'Silver' },
];

const TREE_OPTIONS = [
  { value: 'winners', label: 'Winners' },
  { value: 'losers', label: 'Losers' },
];

export function Bracket({ draw, onPressMatch }) {
  const styles = useStyles();
  const { matches } = draw;
  const registrationId = useViewerRegistrationId(draw);
  const viewerMatch = findCurrentMatch(matches, registrationId);
  const defaultSelection = selectTree(matches, viewerMatch?.stage ?? 'gold', 'winners');
  const [selection, setSelection] = useState(defaultSelection);
  // A redraw can remove the selected stage, tree or round.
  const { stage, tree, roundIndex, focusRequest } = isSelectionValid(matches, selection)
    ? selection
    : defaultSelection;
  const stageMatches = filterByStage(matches, stage);
  const rounds = groupRounds(stageMatches, tree);

  if (rounds.length === 0) {
    return null;
  }

  const thirdPlaceMatch =
    tree === 'winners' && stageMatches.find(({ section }) => section === 'third_place');

  return (
    <Stack gap={null} flex>
      <Stack style={styles.controls}>
        {groupRounds(filterByStage(matches, 'silver'), 'winners').length > 0 && (
          <SegmentedControl
            options={STAGE_OPTIONS}
            value={stage}
            onChange={(nextStage) => setSelection(selectTree(matches, nextStage, 'winners'))}
          />
        )}
        {groupRounds(stageMatches, 'losers').length > 0 && (
          <SegmentedControl
            options={TREE_OPTIONS}
            value={tree}
            onChange={(nextTree) => setSelection(selectTree(matches, stage, nextTree))}
          />
        )}
        <ChipGroup
          scrollable
          options={rounds.map(({ name }, index) => ({ value: index, label: name }))}
          value={roundIndex}
          onChange={(index) => setSelection({ stage, tree, roundIndex: index })}
        />
      </Stack>
      <BracketCanvas
        key={`${stage}:${tree}:${roundIndex}`}
        layout={computeBracketLayout(rounds.slice(roundIndex), thirdPlaceMatch)}
        timeZone={draw.timeZone}
        viewerRegistrationId={registrationId}
        focusRequest={focusRequest}
        onPressMatch={onPressMatch}
        onPressViewerMatch={viewerMatch && (() => setSelection(selectMatch(matches, viewerMatch)))}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));

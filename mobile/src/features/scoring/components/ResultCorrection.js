import { useState } from 'react';
import { Button, Notice, useUnsavedChangesGuard } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useEditedSets } from '../hooks/useEditedSets';
import { useSubmitResult } from '../hooks/useSubmitResult';
import { formatResult, isMatchDecided } from '../matchScore';
import { ScoringLayout } from './ScoringLayout';
import { SetList } from './SetList';

/** Replaces one set, and drops the later sets that the match no longer needs. */
function replaceSet(match, setIndex, score) {
  const sets = [...match.sets.slice(0, setIndex), score, ...match.sets.slice(setIndex + 1)];
  return sets.filter((_, index) => !isMatchDecided({ ...match, sets: sets.slice(0, index) }));
}

function swapSides(sets) {
  return sets.map(({ a, b }) => ({ a: b, b: a }));
}

/** Edits a final's sets on the device, and sends them as one correction. */
export function ResultCorrection({ savedMatch }) {
  const isOffline = useIsOffline();
  const [correctedSets, setCorrectedSets] = useState(null);
  const match = { ...savedMatch, sets: correctedSets ?? savedMatch.sets };
  const { hasEditedSet, handleDirtyChange } = useEditedSets();
  const { allowLeave } = useUnsavedChangesGuard(hasEditedSet || correctedSets !== null);
  const submission = useSubmitResult(match, allowLeave);
  const isReady = correctedSets !== null && isMatchDecided(match) && !hasEditedSet;

  function saveSet(setIndex, score) {
    setCorrectedSets(replaceSet(match, setIndex, score));
    return true;
  }

  const footer = (
    <Button
      label="Save correction"
      disabled={isOffline || !isReady}
      loading={submission.isSubmitting}
      onPress={() => submission.submitResult({ outcome: 'played', sets: match.sets })}
    />
  );

  return (
    <ScoringLayout match={match} submission={submission} canEndMatch={!isOffline} footer={footer}>
      <Notice
        tone="info"
        icon="pencil-outline"
        title={isReady ? formatResult(match) : 'Correct this result'}
        message="The bracket, standings and ratings follow, and players can see the change."
      />
      {match.sets.length > 0 && (
        <Button
          size="small"
          variant="tinted"
          icon="swap-vertical"
          label="Swap the two scores"
          disabled={isOffline || hasEditedSet}
          onPress={() => setCorrectedSets(swapSides(match.sets))}
        />
      )}
      <SetList
        match={match}
        disabled={isOffline}
        onSave={saveSet}
        onRemoveLast={() => setCorrectedSets(match.sets.slice(0, -1))}
        onDirtyChange={handleDirtyChange}
      />
    </ScoringLayout>
  );
}

import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Row,
  SegmentedControl,
  Stack,
  Text,
  useUnsavedChangesGuard,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useKeepAwake } from '../../../services/useKeepAwake';
import { useEditedSets } from '../hooks/useEditedSets';
import { useSetWrites } from '../hooks/useSetWrites';
import { useSubmitResult } from '../hooks/useSubmitResult';
import { useTapQueue } from '../hooks/useTapQueue';
import { canApplyTap, formatResult, isMatchDecided } from '../matchScore';
import { scoringModeSelected, selectScoringMode } from '../scoringModeSlice';
import { isRetryableError } from '../tapQueueSlice';
import { PointPad } from './PointPad';
import { ScoringLayout } from './ScoringLayout';
import { SetList } from './SetList';
import { TapQueueNotice } from './TapQueueNotice';

const MODE_OPTIONS = [
  { value: 'points', label: 'Point by point' },
  { value: 'sets', label: 'Enter sets' },
];

export function LiveScoring({ savedMatch, surface }) {
  useKeepAwake();
  const dispatch = useDispatch();
  const mode = useSelector(selectScoringMode);
  const isOffline = useIsOffline();
  const tapQueue = useTapQueue(savedMatch);
  const { match } = tapQueue;
  const { saveSet, removeLastSet } = useSetWrites(match);
  const { hasEditedSet, handleDirtyChange } = useEditedSets();
  const { allowLeave } = useUnsavedChangesGuard(hasEditedSet);
  const submission = useSubmitResult(match, allowLeave);

  const canTap = !isOffline && (!tapQueue.error || isRetryableError(tapQueue.error));
  const canWrite = !isOffline && tapQueue.pendingTapCount === 0;
  const isDecided = isMatchDecided(match) && !hasEditedSet;

  const footer = (
    <Stack gap="sm">
      {isDecided && (
        <Text variant="label" color="accentText" align="center" numberOfLines={2}>
          {formatResult(match)}
        </Text>
      )}
      <Row gap="md">
        {mode === 'points' && (
          <Button
            flex
            variant="outline"
            icon="undo-variant"
            label="Undo"
            disabled={!canTap || !canApplyTap(match, 'undo')}
            onPress={() => tapQueue.addTap('undo')}
          />
        )}
        <Button
          flex
          label="Submit final"
          disabled={!canWrite || !isDecided}
          loading={submission.isSubmitting}
          onPress={() => submission.submitResult({ outcome: 'played' })}
        />
      </Row>
    </Stack>
  );

  return (
    <ScoringLayout match={match} submission={submission} canEndMatch={canWrite} footer={footer}>
      <SegmentedControl
        options={MODE_OPTIONS}
        value={mode}
        onChange={(value) => dispatch(scoringModeSelected(value))}
      />
      {tapQueue.error && <TapQueueNotice tapQueue={tapQueue} />}
      {mode === 'points' ? (
        <PointPad match={match} surface={surface} disabled={!canTap} onTap={tapQueue.addTap} />
      ) : (
        <SetList
          match={match}
          disabled={!canWrite}
          onSave={saveSet}
          onRemoveLast={removeLastSet}
          onDirtyChange={handleDirtyChange}
        />
      )}
    </ScoringLayout>
  );
}

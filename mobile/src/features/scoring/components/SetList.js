import { Button, Stack } from '../../../components';
import { getCurrentSet } from '../matchScore';
import { SetForm } from './SetForm';

/** One form for each entered set, and one for the next set until the match is decided. */
export function SetList({ match, disabled, onSave, onRemoveLast, onDirtyChange }) {
  const setIndexes = Array.from({ length: getCurrentSet(match).index + 1 }, (_, index) => index);
  return (
    <Stack>
      {setIndexes.map((setIndex) => (
        <SetForm
          key={setIndex}
          match={match}
          setIndex={setIndex}
          disabled={disabled}
          onSave={onSave}
          onDirtyChange={onDirtyChange}
        />
      ))}
      {match.sets.length > 0 && (
        <Button
          size="small"
          variant="text"
          icon="backspace-outline"
          label={`Clear set ${match.sets.length}`}
          disabled={disabled}
          onPress={onRemoveLast}
        />
      )}
    </Stack>
  );
}

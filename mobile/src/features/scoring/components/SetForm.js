import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Badge, Button, Card, Notice, Row, Text } from '../../../components';
import { SIDES } from '../../matches/matchState';
import { getSideName } from '../matchScore';
import { createSetScoreSchema, getSetTarget, isSetComplete } from '../setScore';
import { PointsField } from './PointsField';

export function SetForm({ match, setIndex, disabled, onSave, onDirtyChange }) {
  const savedScore = match.sets[setIndex];
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: yupResolver(createSetScoreSchema(match.scoring, setIndex)),
    values: { a: String(savedScore?.a ?? ''), b: String(savedScore?.b ?? '') },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, errors, isSubmitting } = formState;
  const isEdited = Boolean(dirtyFields.a || dirtyFields.b);
  const isSaved = !isEdited && savedScore && isSetComplete(match.scoring, setIndex, savedScore);
  const error = errors.a ?? errors.b ?? errors.score;

  // The version shown when typing began: a score that arrives while typing becomes a conflict.
  const editedVersion = useRef(match.version);
  useEffect(() => {
    if (!isEdited) {
      editedVersion.current = match.version;
    }
  }, [isEdited, match.version]);

  useEffect(() => {
    onDirtyChange(setIndex, isEdited);
    return () => onDirtyChange(setIndex, false);
  }, [isEdited, onDirtyChange, setIndex]);

  async function saveScore(score) {
    if (await onSave(setIndex, score, editedVersion.current)) {
      reset(undefined, { keepDirtyValues: false });
    }
  }

  return (
    <Card variant={isSaved ? 'default' : 'highlighted'} gap="md">
      <Row justify="space-between">
        <Text variant="overline" color={isSaved ? 'textTertiary' : 'accentText'}>
          Set {setIndex + 1} · to {getSetTarget(match.scoring, setIndex)}
        </Text>
        {isSaved && <Badge tone="success" icon="check" label="Entered" />}
      </Row>
      {SIDES.map((side) => (
        <PointsField
          key={side}
          control={control}
          side={side}
          sideName={getSideName(match, side)}
          setIndex={setIndex}
          disabled={disabled}
        />
      ))}
      {error && <Notice tone="error" message={error.message} />}
      {!isSaved && (
        <Button
          size="small"
          label={`Save set ${setIndex + 1}`}
          disabled={disabled}
          loading={isSubmitting}
          onPress={() => handleSubmit(saveScore)()}
        />
      )}
    </Card>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';

import { BottomSheet, Button, ChipGroup, ListRow, Stepper } from '../../../components';
import { formatDuration } from '../../../utils/dates';
import { getDefaultScoring } from '../../events/eventText';
import { formatScoringFormat } from '../../matches/matchText';

const MAX_POINT_CAP = 99;

const SET_OPTIONS = [
  { label: 'One set', setCount: 1, playsAllSets: false, minutes: 20 },
  { label: 'Best of 3', setCount: 3, playsAllSets: false, minutes: 45 },
  { label: 'Best of 5', setCount: 5, playsAllSets: false, minutes: 80 },
  { label: 'Always 2 sets', setCount: 2, playsAllSets: true, minutes: 40 },
  { label: 'Always 3 sets', setCount: 3, playsAllSets: true, minutes: 60 },
].map((option, index) => ({ ...option, value: index }));

/** Edits the scoring format and match length of `stage`: 'pool' or 'bracket'. */
export function StageScoringRow({ stage, title, surface }) {
  const [isOpen, setIsOpen] = useState(false);
  const { field: scoringField } = useController({ name: `drawOptions.${stage}Scoring` });
  const { field: minutesField } = useController({ name: `drawOptions.${stage}MatchMinutes` });
  const scoring = scoringField.value ?? getDefaultScoring(surface);
  const { targetPoints, pointCap } = scoring;
  const closeSheet = () => setIsOpen(false);

  function updateScoring(changes) {
    const updated = { ...scoring, ...changes };
    const hasCap = updated.pointCap >= updated.targetPoints;
    scoringField.onChange({ ...updated, pointCap: hasCap ? updated.pointCap : null });
  }

  function selectSets(index) {
    const { setCount, playsAllSets, minutes } = SET_OPTIONS[index];
    updateScoring({ setCount, playsAllSets });
    minutesField.onChange(minutes);
  }

  return (
    <>
      <ListRow
        icon="scoreboard-outline"
        title={title}
        subtitle={`${formatScoringFormat(scoring)} · ${formatDuration(minutesField.value)}`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        onClose={closeSheet}
        title={title}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <ChipGroup
          label="Sets"
          options={SET_OPTIONS.filter((option) => stage === 'pool' || !option.playsAllSets)}
          value={SET_OPTIONS.findIndex(
            (option) =>
              option.setCount === scoring.setCount && option.playsAllSets === scoring.playsAllSets,
          )}
          onChange={selectSets}
        />
        <Stepper
          label="Points per set"
          hint="Win by 2. A deciding set goes to 15."
          value={targetPoints}
          min={5}
          max={50}
          onChange={(points) => updateScoring({ targetPoints: points })}
        />
        <Stepper
          label="Point cap"
          hint="The first to reach it wins the set"
          value={pointCap ?? targetPoints - 1}
          min={targetPoints - 1}
          max={MAX_POINT_CAP}
          formatValue={(points) => (points < targetPoints ? 'None' : points)}
          onChange={(points) => updateScoring({ pointCap: points })}
        />
        <Stepper
          label="Minutes per match"
          hint="Including warm-up"
          value={minutesField.value}
          min={5}
          max={240}
          step={5}
          onChange={minutesField.onChange}
        />
      </BottomSheet>
    </>
  );
}

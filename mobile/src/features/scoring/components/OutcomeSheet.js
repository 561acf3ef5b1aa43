import { useState } from 'react';
import { BottomSheet, ListGroup, ListRow, useConfirm } from '../../../components';
import { getOpposingSide, SIDES } from '../../matches/matchState';
import { ReplaceSheet } from '../../registrations/components/ReplaceSheet';
import { useReplaceableEntries } from '../hooks/useReplaceableEntries';
import { getSideName, isMatchDecided } from '../matchScore';

function listOutcomeOptions(match) {
  const getWinnerName = (side) => getSideName(match, getOpposingSide(side));
  const forfeits = SIDES.map((side) => ({
    icon: 'flag-outline',
    title: `${getSideName(match, side)} forfeits`,
    subtitle: `${getWinnerName(side)} wins. Ratings don’t change.`,
    result: { outcome: 'forfeit', winnerSide: getOpposingSide(side) },
  }));
  const retirements = SIDES.map((side) => ({
    icon: 'bandage',
    title: `${getSideName(match, side)} retires`,
    subtitle: `${getWinnerName(side)} gets the remaining points.`,
    result: { outcome: 'retired', winnerSide: getOpposingSide(side), sets: match.sets },
  }));
  const doubleForfeit = {
    icon: 'account-multiple-remove-outline',
    title: 'Both forfeit',
    subtitle: 'Neither side wins or advances.',
    result: { outcome: 'double_forfeit' },
  };
  return [...forfeits, ...(isMatchDecided(match) ? [] : retirements), doubleForfeit];
}

export function OutcomeSheet({ match, visible, onClose, onSubmit }) {
  const confirm = useConfirm();
  const replaceableEntries = useReplaceableEntries(match);
  const [replacedEntry, setReplacedEntry] = useState(null);
  const [isReplacing, setIsReplacing] = useState(false);

  function startReplacement(entry) {
    onClose();
    setReplacedEntry(entry);
    setIsReplacing(true);
  }

  async function handleSelect({ title, subtitle, result }) {
    onClose();
    if (await confirm({ title, message: subtitle, confirmLabel: 'End match', destructive: true })) {
      await onSubmit(result);
    }
  }

  return (
    <>
      <BottomSheet visible={visible} onClose={onClose} title="No-show, forfeit or injury">
        <ListGroup>
          {replaceableEntries.map((entry) => (
            <ListRow
              key={entry.id}
              icon="swap-horizontal"
              title={`Replace ${entry.name}`}
              subtitle="With a waitlisted entry or a walk-up."
              onPress={() => startReplacement(entry)}
            />
          ))}
          {listOutcomeOptions(match).map((option, index) => (
            <ListRow
              key={index}
              icon={option.icon}
              title={option.title}
              subtitle={option.subtitle}
              onPress={() => handleSelect(option)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
      {replacedEntry && (
        <ReplaceSheet
          key={replacedEntry.id}
          registration={replacedEntry}
          visible={isReplacing}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </>
  );
}

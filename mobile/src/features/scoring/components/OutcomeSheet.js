import { BottomSheet, ListGroup, ListRow, useConfirm } from '../../../components';
import { getSideName, isMatchDecided, SIDES } from '../matchScore';

const OPPONENTS = { a: 'b', b: 'a' };

function listOutcomeOptions(match) {
  const getWinnerName = (side) => getSideName(match, OPPONENTS[side]);
  const forfeits = SIDES.map((side) => ({
    icon: 'flag-outline',
    title: `${getSideName(match, side)} forfeits`,
    subtitle: `${getWinnerName(side)} wins. Ratings don’t change.`,
    result: { outcome: 'forfeit', winnerSide: OPPONENTS[side] },
  }));
  const retirements = SIDES.map((side) => ({
    icon: 'bandage',
    title: `${getSideName(match, side)} retires`,
    subtitle: `${getWinnerName(side)} gets the remaining points.`,
    result: { outcome: 'retired', winnerSide: OPPONENTS[side], sets: match.sets },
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

  async function handleSelect({ title, subtitle, result }) {
    onClose();
    if (await confirm({ title, message: subtitle, confirmLabel: 'End match', destructive: true })) {
      await onSubmit(result);
    }
  }

  return (
    <BottomSheet visible={visible} onClose={onClose} title="Forfeit or retirement">
      <ListGroup>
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
  );
}

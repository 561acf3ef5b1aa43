import { useUpdateRegistrationLineupMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, Row } from '../../../components';
import { useLineupSelection } from '../hooks/useLineupSelection';
import { LineupPicker } from './LineupPicker';

export function LineupEditor({ registration, team, size, onDone }) {
  const currentIds = registration.players.map((player) => player.id);
  const lineup = useLineupSelection(team, size, currentIds);
  const [updateLineup] = useToastMutation(useUpdateRegistrationLineupMutation, {
    successMessage: 'Lineup saved.',
  });

  async function handleSave() {
    const { error } = await updateLineup({
      registrationId: registration.id,
      lineupUpdate: { lineupIds: lineup.selectedIds },
    });
    if (!error) {
      onDone();
    }
  }

  return (
    <>
      <LineupPicker team={team} size={size} lineup={lineup} />
      <Row>
        <Button label="Cancel" variant="secondary" onPress={onDone} flex />
        <Button label="Save lineup" disabled={!lineup.isValid} onPress={handleSave} flex />
      </Row>
    </>
  );
}

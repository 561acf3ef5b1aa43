import { useState } from 'react';

import { useMoveMatchMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, ChipGroup, Text } from '../../../components';
import { listCourtOptions } from '../courtQueue';
import { StartFields } from './StartFields';

function MoveMatchForm({ match, draw, onClose }) {
  const [courtNumber, setCourtNumber] = useState(match.courtNumber);
  const [startAt, setStartAt] = useState(null);
  const [moveMatch] = useToastMutation(useMoveMatchMutation, { successMessage: 'Match moved' });

  async function handleSubmit() {
    const moveMatchRequest = { courtNumber, startAt };
    const { error } = await moveMatch({ matchId: match.id, moveMatchRequest });
    if (!error) {
      onClose();
    }
  }

  return (
    <>
      <Text variant="cardTitle">
        {match.sideA.name} vs {match.sideB.name}
      </Text>
      <ChipGroup
        label="Court"
        options={listCourtOptions(draw)}
        value={courtNumber}
        onChange={setCourtNumber}
      />
      <StartFields
        value={startAt ?? match.scheduledAt}
        timeZone={draw.timeZone}
        onChange={setStartAt}
      />
      <Button
        label="Move match"
        disabled={courtNumber === match.courtNumber && !startAt}
        onPress={handleSubmit}
      />
    </>
  );
}

export function MoveMatchSheet({ match, draw, visible, onClose }) {
  return (
    <BottomSheet visible={visible} onClose={onClose} title="Move a match">
      <MoveMatchForm match={match} draw={draw} onClose={onClose} />
    </BottomSheet>
  );
}

import { useState } from 'react';

import { useJoinFreeAgentsMutation, useLeaveFreeAgentsMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, Notice, TextField } from '../../../components';

const MAX_NOTE_LENGTH = 140;

export function FreeAgentForm({ eventId, isFreeAgent, onDone }) {
  const [note, setNote] = useState('');
  const [joinFreeAgents] = useToastMutation(useJoinFreeAgentsMutation, {
    successMessage: "You're on the free-agent list.",
  });
  const [leaveFreeAgents] = useToastMutation(useLeaveFreeAgentsMutation, {
    successMessage: "You're off the free-agent list.",
  });

  async function handleSubmit() {
    const { error } = await (isFreeAgent
      ? leaveFreeAgents({ eventId })
      : joinFreeAgents({ eventId, freeAgentInput: { note } }));
    if (!error) {
      onDone();
    }
  }

  return (
    <>
      <Notice
        icon="account-search-outline"
        title={isFreeAgent ? "You're on the free-agent list" : 'No team yet?'}
        message="Captains and other free agents can invite you from the Teams tab. It's free, and it doesn't hold a spot."
      />
      {isFreeAgent ? null : (
        <TextField
          label="Note for captains (optional)"
          placeholder="Left-side blocker, free all day"
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
        />
      )}
      <Button
        label={isFreeAgent ? 'Leave the list' : 'Join as a free agent'}
        variant={isFreeAgent ? 'secondary' : 'primary'}
        onPress={handleSubmit}
      />
    </>
  );
}

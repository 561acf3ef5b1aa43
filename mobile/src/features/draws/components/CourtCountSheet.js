import { useState } from 'react';

import { useUpdateCourtCountMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, Stepper, Text } from '../../../components';
import { MAX_COURT_COUNT } from '../../organizer/eventSchema';

export function CourtCountSheet({ draw, visible, onClose }) {
  const [editedCount, setEditedCount] = useState(null);
  const courtCount = editedCount ?? draw.courtCount;
  const [updateCourtCount] = useToastMutation(useUpdateCourtCountMutation, {
    successMessage: 'Schedule updated',
  });

  function closeSheet() {
    setEditedCount(null);
    onClose();
  }

  async function handleSubmit() {
    const updateCourtCountRequest = { courtCount };
    const { error } = await updateCourtCount({ eventId: draw.eventId, updateCourtCountRequest });
    if (!error) {
      closeSheet();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={closeSheet}
      title="Courts in use"
      footer={
        <Button
          label="Update schedule"
          disabled={courtCount === draw.courtCount}
          onPress={handleSubmit}
        />
      }
    >
      <Text color="textSecondary">Matches that haven't started get new courts and times.</Text>
      <Stepper
        label="Courts"
        value={courtCount}
        onChange={setEditedCount}
        min={1}
        max={MAX_COURT_COUNT}
      />
    </BottomSheet>
  );
}

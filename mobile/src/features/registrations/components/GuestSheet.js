import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAddGuestRegistrationsMutation } from '../../../api/generatedApi';
import { BottomSheet, Button, TextField, useToast } from '../../../components';
import { pluralize } from '../../../utils/text';
import { useCapacityMutation } from '../hooks/useCapacityMutation';

export function GuestSheet({ eventId, registersTeams, visible, onClose }) {
  const toast = useToast();
  const addGuests = useCapacityMutation(useAddGuestRegistrationsMutation);
  const [names, setNames] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  function handleChangeText(text) {
    setNames(text);
    setErrorMessage(null);
  }

  async function handleSubmit() {
    const { data, error } = await addGuests((options) => ({
      eventId,
      guestListCreate: { names, ...options },
    }));
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else if (data) {
      setNames('');
      onClose();
      toast.showSuccess(`Added ${pluralize(data.registrationIds.length, 'walk-up')}.`);
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Add walk-ups"
      footer={<Button label="Add to the event" disabled={!names.trim()} onPress={handleSubmit} />}
    >
      <TextField
        multiline
        label={registersTeams ? 'Team names' : 'Player names'}
        hint="One name per line. You can paste a list from a spreadsheet or a message."
        error={errorMessage}
        value={names}
        onChangeText={handleChangeText}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </BottomSheet>
  );
}

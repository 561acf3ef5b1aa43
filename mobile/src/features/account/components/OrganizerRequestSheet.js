import { useState } from 'react';
import { useRequestRoleMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, Text, TextField } from '../../../components';

export function OrganizerRequestSheet({ visible, onClose }) {
  const [note, setNote] = useState('');
  const [requestRole] = useToastMutation(useRequestRoleMutation, {
    successMessage: "Request sent. We'll let you know.",
  });

  async function handleSend() {
    const { error } = await requestRole({ roleRequestCreate: { role: 'organizer', note } });
    if (!error) {
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Become an organizer"
      footer={<Button label="Send request" onPress={handleSend} />}
    >
      <Text color="textSecondary">
        Organizers collect entry fees, so a person reviews each request. You keep playing either
        way.
      </Text>
      <TextField
        label="What do you plan to run?"
        placeholder="A monthly sand doubles tournament in Raleigh"
        value={note}
        onChangeText={setNote}
        maxLength={500}
        multiline
      />
    </BottomSheet>
  );
}

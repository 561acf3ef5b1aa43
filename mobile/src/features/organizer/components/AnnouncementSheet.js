import { useState } from 'react';

import { useCreateAnnouncementMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, TextField } from '../../../components';

export function AnnouncementSheet({ eventId, visible, onClose }) {
  const [body, setBody] = useState('');
  const [createAnnouncement] = useToastMutation(useCreateAnnouncementMutation, {
    successMessage: 'Announcement sent',
  });

  async function sendAnnouncement() {
    const { error } = await createAnnouncement({ eventId, announcementCreate: { body } });
    if (!error) {
      setBody('');
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Send an announcement"
      footer={
        <Button
          label="Send"
          icon="send-outline"
          disabled={!body.trim()}
          onPress={sendAnnouncement}
        />
      }
    >
      <TextField
        label="Message"
        placeholder="Check-in opens at 8:30 by court 1."
        hint="Players and followers are notified, and it stays on the event's page."
        value={body}
        onChangeText={setBody}
        maxLength={1000}
        multiline
      />
    </BottomSheet>
  );
}

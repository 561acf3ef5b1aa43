import { useState } from 'react';
import { useSuggestCourtCorrectionMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, ListGroup, ListRow, TextField } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';

export function CorrectionSection({ courtId }) {
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Kept while the sheet is closed, so that dismissing it loses no text.
  const [message, setMessage] = useState('');
  const [suggestCorrection] = useToastMutation(useSuggestCourtCorrectionMutation, {
    successMessage: "Thanks! We'll check it and update the court.",
  });

  async function sendCorrection() {
    const { error } = await suggestCorrection({ courtId, courtCorrectionCreate: { message } });
    if (!error) {
      setIsSheetVisible(false);
      setMessage('');
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title="Suggest a correction"
          subtitle="Something missing or out of date?"
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Suggest a correction"
        footer={
          <Button label="Send" disabled={isOffline || !message.trim()} onPress={sendCorrection} />
        }
      >
        <TextField
          label="What should change?"
          placeholder="It has lights now, and closes at 10 PM."
          hint={
            isOffline
              ? "You can send this when you're back online."
              : 'An admin reviews every suggestion.'
          }
          multiline
          maxLength={1000}
          value={message}
          onChangeText={setMessage}
        />
      </BottomSheet>
    </>
  );
}

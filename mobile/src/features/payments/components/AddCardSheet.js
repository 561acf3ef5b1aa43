import { useState } from 'react';
import { getErrorMessage } from '../../../api/errorMessages';
import { useSaveCardMutation } from '../../../api/generatedApi';
import { BottomSheet, Button, Notice, useToast } from '../../../components';
import { useCardForm } from '../hooks/useCardForm';
import { useCardProcessor } from '../hooks/useCardProcessor';
import { CardFields } from './CardFields';

export function AddCardSheet({ visible, onClose }) {
  const toast = useToast();
  const { tokenizeCard } = useCardProcessor();
  const { control, handleSubmit, reset } = useCardForm();
  const [saveCard] = useSaveCardMutation();
  const [saveError, setSaveError] = useState(null);

  const submitCard = handleSubmit(async (values) => {
    const token = await tokenizeCard(values);
    const { error } = token.error ? token : await saveCard({ savedCardCreate: token });
    setSaveError(error);
    if (!error) {
      reset();
      onClose();
      toast.showSuccess('Card saved');
    }
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Add a card"
      footer={<Button label="Save card" icon="lock-outline" onPress={() => submitCard()} />}
    >
      {saveError ? <Notice tone="error" message={getErrorMessage(saveError)} /> : null}
      <CardFields control={control} />
    </BottomSheet>
  );
}

import { useState } from 'react';
import { useDecideReviewItemMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, Text, TextField } from '../../../components';
import { REVIEW_QUEUES } from '../reviewQueues';

/** Asks for the reason of one decision, and submits it. */
export function DecisionSheet({ visible, queue, item, isApproved, onClose }) {
  const [reason, setReason] = useState('');
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const [decideReviewItem] = useToastMutation(useDecideReviewItemMutation, {
    successMessage: 'Decision sent.',
  });
  const { label, effect, isDestructive } = REVIEW_QUEUES[queue][isApproved ? 'approve' : 'reject'];
  const isReasonRequired = !isApproved || isDestructive;
  const subjectName = item.courtName ?? (item.reportedUser ?? item.user).displayName;

  async function handleSubmit() {
    if (isReasonRequired && !reason.trim()) {
      setIsReasonMissing(true);
      return;
    }
    const { error } = await decideReviewItem({
      queue,
      itemId: item.id,
      reviewDecision: { isApproved, reason },
    });
    if (!error || error.status === 409) {
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={subjectName}
      footer={
        <Button
          label={`${label} and notify`}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={handleSubmit}
        />
      }
    >
      <Text color="textSecondary">{effect}</Text>
      <TextField
        label={isReasonRequired ? 'Reason' : 'Reason (optional)'}
        value={reason}
        onChangeText={setReason}
        error={isReasonMissing && !reason.trim() ? 'Give a reason.' : undefined}
        maxLength={500}
        multiline
      />
    </BottomSheet>
  );
}

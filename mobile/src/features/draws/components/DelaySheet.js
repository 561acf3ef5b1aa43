import { useState } from 'react';

import { useDelayScheduleMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, Stepper, Text } from '../../../components';
import { formatDuration } from '../../../utils/dates';

const STEP_MINUTES = 15;
const MAX_DELAY_MINUTES = 24 * 60;

export function DelaySheet({ eventId, visible, onClose }) {
  const [minutes, setMinutes] = useState(2 * STEP_MINUTES);
  const [delaySchedule] = useToastMutation(useDelayScheduleMutation, {
    successMessage: 'Schedule delayed',
  });

  async function handleSubmit() {
    const { error } = await delaySchedule({ eventId, delayScheduleRequest: { minutes } });
    if (!error) {
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Delay play"
      footer={<Button label={`Delay by ${formatDuration(minutes)}`} onPress={handleSubmit} />}
    >
      <Text color="textSecondary">
        Every match that hasn't started moves later, and we'll tell the players.
      </Text>
      <Stepper
        label="Delay"
        value={minutes}
        onChange={setMinutes}
        min={STEP_MINUTES}
        max={MAX_DELAY_MINUTES}
        step={STEP_MINUTES}
        formatValue={formatDuration}
      />
    </BottomSheet>
  );
}

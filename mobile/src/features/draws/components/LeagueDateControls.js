import { useState } from 'react';

import {
  usePostponeLeagueDateMutation,
  useSkipLeagueDateMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, Card, Row, Text, useConfirm } from '../../../components';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { StartFields } from './StartFields';

function PostponeForm({ draw: { eventId, timeZone }, date, onClose }) {
  const [startAt, setStartAt] = useState(null);
  const [postponeDate] = useToastMutation(usePostponeLeagueDateMutation, {
    successMessage: 'Date postponed',
  });

  async function handleSubmit() {
    const postponeDateRequest = { startAt };
    const { error } = await postponeDate({ eventId, dateIndex: date.index, postponeDateRequest });
    if (!error) {
      onClose();
    }
  }

  return (
    <>
      <Text color="textSecondary">Only this date moves, and we'll tell the players.</Text>
      <StartFields value={startAt ?? date.startAt} timeZone={timeZone} onChange={setStartAt} />
      <Button label="Move this date" disabled={!startAt} onPress={handleSubmit} />
    </>
  );
}

export function LeagueDateControls({ draw, date }) {
  const confirm = useConfirm();
  const [isPostponing, setIsPostponing] = useState(false);
  const [skipDate] = useToastMutation(useSkipLeagueDateMutation, {
    successMessage: 'Date skipped',
  });
  const dayText = formatDate(date.startAt, draw.timeZone);
  const closeSheet = () => setIsPostponing(false);

  async function handleSkip() {
    const isConfirmed = await confirm({
      title: `Skip ${dayText}?`,
      message: "Its matches and all later ones move back one date, and we'll tell the players.",
      confirmLabel: 'Skip date',
    });
    if (isConfirmed) {
      await skipDate({ eventId: draw.eventId, dateIndex: date.index });
    }
  }

  return (
    <Card padding="md">
      <Text variant="cardTitle">{formatDateTime(date.startAt, draw.timeZone)}</Text>
      {date.canReschedule ? (
        <Row>
          <Button label="Skip" variant="secondary" size="small" onPress={handleSkip} flex />
          <Button
            label="Postpone"
            variant="secondary"
            size="small"
            onPress={() => setIsPostponing(true)}
            flex
          />
        </Row>
      ) : (
        <Text variant="meta" color="textSecondary">
          Scores are in, so this date can't move.
        </Text>
      )}
      <BottomSheet visible={isPostponing} onClose={closeSheet} title={`Postpone ${dayText}`}>
        <PostponeForm draw={draw} date={date} onClose={closeSheet} />
      </BottomSheet>
    </Card>
  );
}

import { useState } from 'react';

import { useListRegistrationsQuery, useReplaceEntryMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, ListGroup, ListRow, Text, TextField } from '../../../components';
import { MAX_NAME_LENGTH } from '../../teams/teamForms';
import { getStatusBadge } from '../registrationText';
import { EntryAvatar } from './EntryAvatar';

export function ReplaceSheet({ registration, visible, onClose }) {
  const { data: candidates } = useListRegistrationsQuery(
    { eventId: registration.eventId, status: 'replacement' },
    { skip: !visible },
  );
  const [replaceEntry] = useToastMutation(useReplaceEntryMutation, {
    successMessage: `${registration.name} was replaced.`,
  });
  const [replacement, setReplacement] = useState({});

  async function handleSubmit() {
    const { error } = await replaceEntry({
      registrationId: registration.id,
      replaceEntryRequest: replacement,
    });
    if (!error) {
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={`Replace ${registration.name}`}
      footer={
        <Button
          label="Replace"
          disabled={!replacement.registrationId && !replacement.guestName?.trim()}
          onPress={handleSubmit}
        />
      }
    >
      <Text color="textSecondary">
        The new entry takes over their seed and matches. Nothing is charged or refunded.
      </Text>
      <ListGroup>
        {candidates?.items.map((candidate) => (
          <ListRow
            key={candidate.id}
            leading={<EntryAvatar entry={candidate} />}
            title={candidate.name}
            subtitle={getStatusBadge(candidate).label}
            selected={candidate.id === replacement.registrationId}
            onPress={() => setReplacement({ registrationId: candidate.id })}
          />
        ))}
      </ListGroup>
      <TextField
        label={candidates?.items.length ? 'Or a walk-up' : 'Walk-up name'}
        value={replacement.guestName ?? ''}
        onChangeText={(guestName) => setReplacement({ guestName })}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
    </BottomSheet>
  );
}

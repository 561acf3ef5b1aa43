import { useState } from 'react';

import { useInviteFreeAgentMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Avatar, BottomSheet, Button, ListGroup, ListRow, TextField } from '../../../components';
import { MAX_NAME_LENGTH } from '../../teams/teamForms';

const NEW_TEAM = 'new';

export function InviteFreeAgentSheet({ eventId, viewer, invitee, visible, onClose }) {
  const [selectedId, setSelectedId] = useState(null);
  const [teamName, setTeamName] = useState('');
  const [inviteFreeAgent] = useToastMutation(useInviteFreeAgentMutation, {
    successMessage: `Invitation sent to ${invitee.displayName}.`,
  });
  const teamId = selectedId ?? viewer.captainedTeams[0]?.id ?? NEW_TEAM;
  const isNewTeam = teamId === NEW_TEAM;

  async function handleSubmit() {
    const teamField = isNewTeam ? { teamName } : { teamId };
    const { data } = await inviteFreeAgent({
      eventId,
      freeAgentInvitationCreate: { userId: invitee.id, ...teamField },
    });
    if (data) {
      setSelectedId(data.teamId);
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={`Invite ${invitee.displayName}`}
      footer={
        <Button
          label="Send invitation"
          disabled={isNewTeam && !teamName.trim()}
          onPress={handleSubmit}
        />
      }
    >
      <ListGroup>
        {viewer.captainedTeams.map((team) => (
          <ListRow
            key={team.id}
            leading={<Avatar name={team.name} shape="square" />}
            title={team.name}
            selected={team.id === teamId}
            onPress={() => setSelectedId(team.id)}
          />
        ))}
        {viewer.isFreeAgent ? (
          <ListRow
            icon="plus"
            title="Start a team together"
            subtitle="You're the captain, and you register once they accept"
            selected={isNewTeam}
            onPress={() => setSelectedId(NEW_TEAM)}
          />
        ) : null}
      </ListGroup>
      {isNewTeam ? (
        <TextField
          label="Team name"
          value={teamName}
          onChangeText={setTeamName}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
      ) : null}
    </BottomSheet>
  );
}

import {
  useAcceptTeamInvitationMutation,
  useRemoveTeamMemberMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, Row } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';

export function InvitationActions({ team }) {
  const isOffline = useIsOffline();
  const userId = useCurrentUser().id;
  const [acceptInvitation] = useToastMutation(useAcceptTeamInvitationMutation, {
    successMessage: `You're on ${team.name}.`,
  });
  const [removeMember] = useToastMutation(useRemoveTeamMemberMutation, {
    successMessage: 'Invitation declined.',
  });

  return (
    <Row>
      <Button
        label="Decline"
        accessibilityLabel={`Decline the invitation to ${team.name}`}
        variant="secondary"
        size="small"
        disabled={isOffline}
        onPress={() => removeMember({ teamId: team.id, userId })}
        flex
      />
      <Button
        label="Accept"
        accessibilityLabel={`Accept the invitation to ${team.name}`}
        size="small"
        disabled={isOffline}
        onPress={() => acceptInvitation({ teamId: team.id })}
        flex
      />
    </Row>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  useRemoveTeamMemberMutation,
  useUpdateTeamMemberMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { ActionSheet, Avatar, Badge, IconButton, ListRow } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { formatRating } from '../../rankings/ratingText';
import { useConfirmedMutation } from '../../registrations/hooks/useConfirmedMutation';

function MemberMenu({ team, member }) {
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(false);
  const [updateMember] = useToastMutation(useUpdateTeamMemberMutation);
  const removeMember = useConfirmedMutation(useRemoveTeamMemberMutation);
  const { user, status, isCaptain } = member;
  const memberArgs = { teamId: team.id, userId: user.id };
  const isConfirmed = status === 'confirmed';
  const removalDialog = {
    title: `Remove ${user.displayName}?`,
    message: isConfirmed
      ? 'They also leave the lineups of your current events.'
      : 'Their invitation is cancelled.',
    confirmLabel: 'Remove',
  };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        label={`Options for ${user.displayName}`}
        disabled={isOffline}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        title={user.displayName}
        actions={[
          isConfirmed && {
            label: isCaptain ? 'Remove as captain' : 'Make captain',
            icon: 'crown-outline',
            onPress: () => updateMember({ ...memberArgs, memberUpdate: { isCaptain: !isCaptain } }),
          },
          {
            label: isConfirmed ? 'Remove from the team' : 'Cancel the invitation',
            icon: 'account-remove-outline',
            destructive: true,
            onPress: () => removeMember(removalDialog, memberArgs),
          },
        ]}
      />
    </>
  );
}

export function MemberRow({ team, member }) {
  const navigation = useNavigation();
  const { user, status, isCaptain, rating } = member;
  const isViewer = useCurrentUser().id === user.id;

  return (
    <ListRow
      leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} highlighted={isViewer} />}
      title={isViewer ? `${user.displayName} (you)` : user.displayName}
      subtitle={rating ? `${rating.division} · ${formatRating(rating.value)}` : `@${user.username}`}
      onPress={() =>
        navigation.navigate('PlayerRating', { userId: user.id, division: rating?.division })
      }
      trailing={
        <>
          {isCaptain ? <Badge label="Captain" tone="accent" /> : null}
          {status === 'invited' ? <Badge label="Invited" tone="info" /> : null}
          {team.isViewerCaptain && !isViewer ? <MemberMenu team={team} member={member} /> : null}
        </>
      }
    />
  );
}

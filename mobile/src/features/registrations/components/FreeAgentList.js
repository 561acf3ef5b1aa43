import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { api, useGetViewerRegistrationQuery } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Avatar, Button, ListRow, PagedList, SkeletonList } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { formatRating } from '../../rankings/ratingText';
import { InviteFreeAgentSheet } from './InviteFreeAgentSheet';

function FreeAgentRow({ freeAgent, division, onInvite }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { user, note, rating } = freeAgent;
  const isViewer = useCurrentUser().id === user.id;
  const ratingText =
    rating === null ? `Unrated in ${division}` : `${division} · ${formatRating(rating)}`;

  return (
    <ListRow
      leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} highlighted={isViewer} />}
      title={isViewer ? `${user.displayName} (you)` : user.displayName}
      subtitle={[ratingText, note].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('PlayerRating', { userId: user.id, division })}
      trailing={
        onInvite && !isViewer ? (
          <Button
            label="Invite"
            accessibilityLabel={`Invite ${user.displayName}`}
            size="small"
            variant="tinted"
            disabled={isOffline}
            onPress={() => onInvite(user)}
          />
        ) : null
      }
    />
  );
}

export function FreeAgentList({ event, header }) {
  const query = usePagedList(api.endpoints.listFreeAgents, { eventId: event.id });
  const { currentData: viewer } = useGetViewerRegistrationQuery({ eventId: event.id });
  const [invitee, setInvitee] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canInvite = viewer && (viewer.isFreeAgent || viewer.captainedTeams.length > 0);

  function openInviteSheet(user) {
    setInvitee(user);
    setIsSheetVisible(true);
  }

  return (
    <>
      <PagedList
        grouped
        query={query}
        header={header}
        keyExtractor={(freeAgent) => freeAgent.user.id}
        renderItem={({ item }) => (
          <FreeAgentRow
            freeAgent={item}
            division={event.division}
            onInvite={canInvite ? openInviteSheet : null}
          />
        )}
        skeleton={<SkeletonList variant="row" />}
        empty={{
          icon: 'account-search-outline',
          title: 'No free agents yet',
          message: 'Need a team? Register as a free agent, and captains can invite you.',
        }}
      />
      {invitee ? (
        <InviteFreeAgentSheet
          eventId={event.id}
          viewer={viewer}
          invitee={invitee}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      ) : null}
    </>
  );
}

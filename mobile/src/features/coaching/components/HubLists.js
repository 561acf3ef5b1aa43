import { useNavigation } from '@react-navigation/native';
import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Avatar, IconButton, ListRow, PagedList, SkeletonList } from '../../../components';
import { pluralize } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useOpenChat } from '../../chat/hooks/useOpenChat';
import { formatUpcomingTime } from '../coachText';
import { SessionRow } from './SessionRow';

const EMPTY_SESSION_STATES = {
  confirmed: {
    icon: 'calendar-blank-outline',
    title: 'Nothing booked yet',
    message: 'The requests you accept will be here.',
  },
  past: {
    icon: 'history',
    title: 'No past sessions',
    message: 'After a session, come here to write its progress note.',
  },
};

const NO_PLAYERS = {
  icon: 'account-group-outline',
  title: 'No players yet',
  message: 'Everyone you coach will be here, with their progress.',
};

function useAvailabilityAction() {
  const navigation = useNavigation();
  return { label: 'Check your hours', onPress: () => navigation.navigate('Availability') };
}

export function HubSessions({ phase }) {
  const coachId = useCurrentUser().id;
  const action = useAvailabilityAction();
  const query = usePagedList(api.endpoints.listCoachSessions, { coachId, phase });

  return (
    <PagedList
      grouped
      query={query}
      renderItem={({ item }) => <SessionRow session={item} />}
      skeleton={<SkeletonList variant="row" />}
      empty={{ ...EMPTY_SESSION_STATES[phase], action }}
    />
  );
}

function PlayerRow({ player, timeZone }) {
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const { user, completedCount, nextSessionAt } = player;
  const pair = { coachId: useCurrentUser().id, playerId: user.id };
  const details = [
    completedCount > 0 ? pluralize(completedCount, 'session') : 'New',
    nextSessionAt && `Next: ${formatUpcomingTime(nextSessionAt, timeZone)}`,
  ];

  return (
    <ListRow
      leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} />}
      title={user.displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Progress', pair)}
      trailing={
        <IconButton
          icon="message-outline"
          label={`Message ${user.displayName}`}
          onPress={() => openChat(pair)}
        />
      }
    />
  );
}

export function HubPlayers({ timeZone }) {
  const action = useAvailabilityAction();
  const query = usePagedList(api.endpoints.listCoachPlayers);

  return (
    <PagedList
      grouped
      query={query}
      keyExtractor={({ user }) => user.id}
      renderItem={({ item }) => <PlayerRow player={item} timeZone={timeZone} />}
      skeleton={<SkeletonList variant="row" />}
      empty={{ ...NO_PLAYERS, action }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import {
  Badge,
  Button,
  ListGroup,
  ListRow,
  QueryState,
  SkeletonList,
  SurfaceCover,
} from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatOrdinal } from '../../../utils/text';

const STATUS_BADGES = {
  pending_payment: { label: 'Unpaid', tone: 'warning' },
  waitlisted: { label: 'Waitlist', tone: 'info' },
  confirmed: { label: 'Registered', tone: 'success' },
};

function getBadge({ status, finalRank, isWithdrawn, eventStatus }) {
  if (isWithdrawn) {
    return { label: 'Withdrawn' };
  }
  if (finalRank) {
    return finalRank === 1
      ? { label: 'Champions', tone: 'accent', icon: 'trophy-outline' }
      : { label: formatOrdinal(finalRank) };
  }
  const isPlaying = status === 'confirmed' && eventStatus === 'in_progress';
  return isPlaying ? { label: 'Playing', tone: 'accent' } : STATUS_BADGES[status];
}

function TeamEventRow({ teamEvent, eventRecord }) {
  const navigation = useNavigation();
  const { eventId, eventName, startAt, timeZone, surface } = teamEvent;
  const date = formatDate(startAt, timeZone);

  return (
    <ListRow
      leading={<SurfaceCover surface={surface} id={eventId} size={40} />}
      title={eventName}
      subtitle={eventRecord ? `${date} · ${eventRecord.wins}–${eventRecord.losses}` : date}
      trailing={<Badge {...getBadge(teamEvent)} />}
      onPress={() => navigation.navigate('EventDetail', { eventId })}
    />
  );
}

export function TeamEvents({ team, record }) {
  const navigation = useNavigation();
  const query = usePagedList(api.endpoints.listTeamEvents, { teamId: team.id });
  const findEventsAction = {
    label: 'Find an event',
    onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
  };

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList variant="row" />}
      isEmpty={() => query.items.length === 0}
      empty={{
        icon: 'calendar-blank-outline',
        title: 'No events yet',
        message: 'A captain registers the team from the event’s page.',
        action: team.isViewerCaptain ? findEventsAction : undefined,
      }}
    >
      {() => (
        <>
          <ListGroup>
            {query.items.map((teamEvent) => (
              <TeamEventRow
                key={teamEvent.eventId}
                teamEvent={teamEvent}
                eventRecord={record?.events.find(({ eventId }) => eventId === teamEvent.eventId)}
              />
            ))}
          </ListGroup>
          {query.hasNextPage ? (
            <Button
              label="Show earlier events"
              variant="secondary"
              onPress={() => query.fetchNextPage()}
            />
          ) : null}
        </>
      )}
    </QueryState>
  );
}

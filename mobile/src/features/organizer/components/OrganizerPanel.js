import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListGroup, ListRow } from '../../../components';
import { isEventActive } from '../../events/eventState';
import { joinDetails } from '../../matches/matchText';
import { AnnouncementSheet } from './AnnouncementSheet';
import { NextStepCard } from './NextStepCard';

export function OrganizerPanel({ event, draw }) {
  const eventId = event.id;
  const navigation = useNavigation();
  const [isAnnouncing, setIsAnnouncing] = useState(false);

  return (
    <>
      <NextStepCard event={event} draw={draw} />
      {isEventActive(event) && (
        <ListGroup>
          {draw?.isPublished && event.format ? (
            <ListRow
              icon="view-grid-outline"
              title="Court board"
              subtitle="Score, move or delay matches"
              onPress={() => navigation.navigate('CourtBoard', { eventId })}
            />
          ) : null}
          <ListRow
            icon="account-group-outline"
            title="Registrations"
            subtitle={joinDetails(
              `${event.reservedCount} of ${event.capacity} spots taken`,
              event.waitlistCount > 0 && `${event.waitlistCount} on the waitlist`,
            )}
            onPress={() => navigation.navigate('Registrations', { eventId })}
          />
          <ListRow
            icon="bullhorn-outline"
            title="Send an announcement"
            subtitle="To players and followers"
            onPress={() => setIsAnnouncing(true)}
          />
        </ListGroup>
      )}
      <AnnouncementSheet
        eventId={eventId}
        visible={isAnnouncing}
        onClose={() => setIsAnnouncing(false)}
      />
    </>
  );
}

import { Notice, SectionHeader, Stack, Text } from '../../../components';
import { FinalRanks } from '../../matches/components/FinalRanks';
import { OrganizerPanel } from '../../organizer/components/OrganizerPanel';
import { Announcements } from './Announcements';
import { EventFacts } from './EventFacts';
import { LeagueDateList } from './LeagueDateList';

export function EventOverview({ event, draw }) {
  const leagueDates = draw?.dates.map((date) => date.startAt) ?? [];

  return (
    <>
      {event.status === 'cancelled' && (
        <Notice
          tone="error"
          title="This event was cancelled"
          message="Entry fees paid in the app are refunded in full."
        />
      )}
      {event.isOrganizer && <OrganizerPanel event={event} draw={draw} />}
      {event.status === 'completed' && <FinalRanks eventId={event.id} />}
      <Announcements eventId={event.id} />
      <EventFacts event={event} draw={draw} />
      {leagueDates.length > 0 && (
        <Stack gap="sm">
          <SectionHeader title="Dates" />
          <LeagueDateList dates={leagueDates} timeZone={event.timeZone} />
        </Stack>
      )}
      {event.description ? (
        <Stack gap="sm">
          <SectionHeader title="About" />
          <Text color="textSecondary" selectable>
            {event.description}
          </Text>
        </Stack>
      ) : null}
    </>
  );
}

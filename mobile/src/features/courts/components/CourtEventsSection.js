import { getErrorMessage } from '../../../api/errorMessages';
import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Button, Notice, SectionHeader, SkeletonList, Stack } from '../../../components';
import { EventCard } from '../../events/components/EventCard';

const PAGE_SIZE = 3;

function EventList({ query }) {
  if (query.currentData === undefined) {
    return query.error ? (
      <Notice
        icon="calendar-alert"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    ) : (
      <SkeletonList count={1} />
    );
  }
  if (query.items.length === 0) {
    return <Notice icon="calendar-blank-outline" message="Nothing is scheduled here yet." />;
  }
  return (
    <Stack>
      {query.items.map((event) => (
        <EventCard key={event.id} event={event} />
      ))}
      {query.hasNextPage && (
        <Button
          label="Show more events"
          variant="secondary"
          size="small"
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Stack>
  );
}

export function CourtEventsSection({ courtId }) {
  const query = usePagedList(api.endpoints.listCourtEvents, { courtId, limit: PAGE_SIZE });

  return (
    <Stack gap="sm">
      <SectionHeader title="Upcoming events" />
      <EventList query={query} />
    </Stack>
  );
}

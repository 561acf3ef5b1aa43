import { skipToken } from '@reduxjs/toolkit/query';

import { useGetEventQuery } from '../../../api/generatedApi';
import { QueryState, Screen } from '../../../components';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { EventForm } from '../editor/EventForm';
import { buildDefaultValues, buildDuplicateValues, buildEditValues } from '../eventForm';

export function EventEditorScreen({ route }) {
  const { eventId, duplicateOfId } = route.params ?? {};
  const { homeCity } = useCurrentUser();
  const sourceId = eventId ?? duplicateOfId;
  const query = useGetEventQuery(sourceId ? { eventId: sourceId } : skipToken);
  const source = query.currentData;
  const title = eventId ? 'Edit event' : 'New event';

  if (!sourceId) {
    return <EventForm title={title} defaultValues={buildDefaultValues(homeCity)} />;
  }
  if (!source) {
    return (
      <Screen title={title}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return eventId ? (
    <EventForm title={title} event={source} defaultValues={buildEditValues(source, homeCity)} />
  ) : (
    <EventForm title={title} defaultValues={buildDuplicateValues(source, homeCity)} />
  );
}

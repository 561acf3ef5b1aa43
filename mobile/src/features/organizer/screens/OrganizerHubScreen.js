import { useState } from 'react';

import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import {
  ChipGroup,
  IconButton,
  PagedList,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../../../components';
import { toOptions } from '../../../utils/labels';
import { NextPayoutCard } from '../../payments/components/NextPayoutCard';
import { OrganizedEventCard } from '../components/OrganizedEventCard';
import { RunningEvent } from '../components/RunningEvent';

const MAX_RUNNING_EVENT_COUNT = 100;
const PHASE_OPTIONS = toOptions({ upcoming: 'Upcoming', draft: 'Drafts', past: 'Past' });
const EMPTY_STATES = {
  upcoming: { title: 'Nothing coming up', message: 'Set up a tournament, league or pickup game.' },
  draft: { title: 'No drafts', message: 'Save an event as a draft to finish it later.' },
  past: { title: 'No past events', message: 'Finished and cancelled events are kept here.' },
};

function RunningEvents({ events }) {
  const [selectedId, setSelectedId] = useState(null);
  const selectedEvent = events.find((event) => event.id === selectedId) ?? events[0];

  return (
    <>
      {events.length > 1 && (
        <ChipGroup
          scrollable
          options={events.map(({ id, name }) => ({ value: id, label: name }))}
          value={selectedEvent.id}
          onChange={setSelectedId}
        />
      )}
      <RunningEvent key={selectedEvent.id} event={selectedEvent} />
    </>
  );
}

export function OrganizerHubScreen({ navigation }) {
  const [phase, setPhase] = useState('upcoming');
  const query = usePagedList(api.endpoints.listOrganizedEvents, { phase });
  const runningQuery = usePagedList(api.endpoints.listOrganizedEvents, {
    phase: 'running',
    limit: MAX_RUNNING_EVENT_COUNT,
  });
  const openEditor = () => navigation.navigate('EventEditor', {});
  const refetch = () => Promise.all([query.refetch(), runningQuery.refetch()]);

  return (
    <Screen
      title="Organizer Hub"
      actions={<IconButton icon="plus" label="New event" variant="accent" onPress={openEditor} />}
      scroll={false}
      padded={false}
    >
      <PagedList
        query={{ ...query, refetch }}
        renderItem={({ item }) => <OrganizedEventCard event={item} />}
        header={
          <>
            <NextPayoutCard />
            {runningQuery.items.length > 0 && <RunningEvents events={runningQuery.items} />}
            <SectionHeader title="Your events" />
            <SegmentedControl options={PHASE_OPTIONS} value={phase} onChange={setPhase} />
          </>
        }
        empty={{
          ...EMPTY_STATES[phase],
          icon: 'calendar-plus',
          action: { label: 'Create an event', onPress: openEditor },
        }}
      />
    </Screen>
  );
}

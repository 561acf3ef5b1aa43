import { useState } from 'react';

import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { PagedList, SectionHeader, SegmentedControl, SkeletonList } from '../../../components';
import { EntryRow } from './EntryRow';
import { FreeAgentList } from './FreeAgentList';

const PAGE_SIZE = 50;

const LIST_OPTIONS = [
  { value: 'entries', label: 'Registered' },
  { value: 'freeAgents', label: 'Free agents' },
];

function EntryList({ event, header }) {
  const query = usePagedList(api.endpoints.listEntries, { eventId: event.id, limit: PAGE_SIZE });
  const noun = event.registersTeams ? 'teams' : 'players';

  return (
    <PagedList
      grouped
      query={query}
      header={
        <>
          {header}
          <SectionHeader
            variant="overline"
            title={`${event.reservedCount} of ${event.capacity} spots taken`}
            detail={event.waitlistCount > 0 ? `${event.waitlistCount} on the waitlist` : undefined}
          />
        </>
      }
      renderItem={({ item }) => <EntryRow entry={item} division={event.division} />}
      skeleton={<SkeletonList variant="row" count={6} />}
      empty={{
        icon: 'account-group-outline',
        title: `No ${noun} yet`,
        message: `Confirmed ${noun} show up here.`,
      }}
    />
  );
}

export function EntriesTab({ event }) {
  const [listName, setListName] = useState('entries');
  const hasFreeAgents =
    event.registersTeams && !event.drawPublishedAt && ['open', 'full'].includes(event.status);

  if (!hasFreeAgents) {
    return <EntryList event={event} />;
  }
  const header = (
    <SegmentedControl options={LIST_OPTIONS} value={listName} onChange={setListName} />
  );
  const List = listName === 'entries' ? EntryList : FreeAgentList;
  return <List event={event} header={header} />;
}

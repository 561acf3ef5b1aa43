import { useState } from 'react';
import { api, useGetUpcomingAgendaQuery } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { ContentTabs, PagedList, Screen, SectionHeader } from '../../../components';
import { NotificationPermissionCard } from '../../notifications/components/NotificationPermissionCard';
import { AgendaCard } from '../components/AgendaCard';
import { buildPastRows, buildUpcomingRows } from '../scheduleRows';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function ScheduleRow({ row, showsDate = false }) {
  return row.heading ? (
    <SectionHeader variant="overline" title={row.heading} />
  ) : (
    <AgendaCard item={row.item} showsDate={showsDate} />
  );
}

function UpcomingList({ emptyAction }) {
  const query = useGetUpcomingAgendaQuery();
  const rows = query.currentData ? buildUpcomingRows(query.currentData) : [];

  return (
    <PagedList
      query={query}
      items={rows}
      renderItem={({ item: row }) => <ScheduleRow row={row} />}
      header={
        rows.length > 0 && (
          <NotificationPermissionCard message="Get a reminder 2 hours before you play." />
        )
      }
      empty={{
        icon: 'calendar-blank-outline',
        title: 'Nothing coming up',
        message: 'Games, court time and coaching that you book will be here.',
        action: emptyAction,
      }}
    />
  );
}

function PastList({ emptyAction }) {
  const query = usePagedList(api.endpoints.listPastAgendaItems);

  return (
    <PagedList
      query={query}
      items={buildPastRows(query.items)}
      renderItem={({ item: row }) => <ScheduleRow row={row} showsDate />}
      empty={{
        icon: 'history',
        title: 'Nothing played yet',
        message: 'Your finished events, court time and sessions will be here.',
        action: emptyAction,
      }}
    />
  );
}

export function ScheduleScreen({ navigation }) {
  const [tab, setTab] = useState('upcoming');
  const List = tab === 'upcoming' ? UpcomingList : PastList;

  return (
    <Screen
      title="Schedule"
      scroll={false}
      padded={false}
      belowHeader={<ContentTabs options={TABS} value={tab} onChange={setTab} />}
    >
      <List
        emptyAction={{
          label: 'Find a game',
          onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
        }}
      />
    </Screen>
  );
}

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useGetDrawQuery, useGetEventQuery } from '../../../api/generatedApi';
import { ContentTabs, HeroScreen, QueryState, Screen, SurfaceCover } from '../../../components';
import { BracketTab } from '../../matches/components/BracketTab';
import { MatchesTab } from '../../matches/components/MatchesTab';
import { StandingsTab } from '../../matches/components/StandingsTab';
import { useLiveEvent } from '../../matches/hooks/useLiveEvent';
import { OrganizerMenu } from '../../organizer/components/OrganizerMenu';
import { EntriesTab } from '../../registrations/components/EntriesTab';
import { RegistrationBar } from '../../registrations/components/RegistrationBar';
import { EventHeroSummary } from '../components/EventHeroSummary';
import { EventOverview } from '../components/EventOverview';
import { FollowButton } from '../components/FollowButton';
import { ShareEventButton } from '../components/ShareEventButton';
import { hasBracketStage, hasPoolStage, isEventActive } from '../eventState';
import { formatTeamFormat } from '../eventText';

const DRAW_TABS = { pools: StandingsTab, bracket: BracketTab, matches: MatchesTab };

function listTabOptions(event) {
  return [
    { value: 'overview', label: 'Overview' },
    { value: 'teams', label: event.registersTeams ? 'Teams' : 'Players' },
    hasPoolStage(event) && {
      value: 'pools',
      label: event.format === 'pool_play' ? 'Pools' : 'Standings',
    },
    hasBracketStage(event) && { value: 'bracket', label: 'Bracket' },
    { value: 'matches', label: 'Matches' },
  ].filter(Boolean);
}

function OverviewLayout({ event, tabs, onRefresh }) {
  const drawQuery = useGetDrawQuery({ eventId: event.id });
  const draw = drawQuery.currentData;

  return (
    <HeroScreen
      title={event.name}
      cover={<SurfaceCover surface={event.surface} id={event.id} style={StyleSheet.absoluteFill} />}
      summary={<EventHeroSummary event={event} draw={draw} />}
      actions={
        <>
          {event.status !== 'draft' && <ShareEventButton event={event} />}
          {event.isOrganizer && <OrganizerMenu event={event} variant="overlay" />}
          {!event.isOrganizer && isEventActive(event) && <FollowButton event={event} isOverCover />}
        </>
      }
      tabs={tabs}
      onRefresh={() => Promise.all([onRefresh(), drawQuery.refetch()])}
      priceBar={<RegistrationBar event={event} />}
    >
      <EventOverview event={event} draw={draw} />
    </HeroScreen>
  );
}

function TabLayout({ event, tabs, tab }) {
  const DrawTab = DRAW_TABS[tab];

  return (
    <Screen
      title={event.name}
      subtitle={`${event.division} · ${formatTeamFormat(event)}`}
      actions={
        event.isOrganizer ? (
          <OrganizerMenu event={event} />
        ) : (
          isEventActive(event) && <FollowButton event={event} />
        )
      }
      belowHeader={tabs}
      priceBar={DrawTab ? null : <RegistrationBar event={event} />}
      scroll={false}
      padded={false}
    >
      {DrawTab ? <DrawTab eventId={event.id} /> : <EntriesTab event={event} />}
    </Screen>
  );
}

export function EventDetailScreen({ route: { params } }) {
  const query = useGetEventQuery({ eventId: params.eventId });
  const [selectedTab, setSelectedTab] = useState(params.tab);
  const event = query.currentData;
  useLiveEvent(params.eventId);

  // A link can reach this screen again while it is mounted.
  useEffect(() => setSelectedTab(params.tab), [params]);

  if (!event) {
    return (
      <Screen title="Event">
        <QueryState query={query} />
      </Screen>
    );
  }

  const tabOptions = listTabOptions(event);
  const tab = tabOptions.some((option) => option.value === selectedTab) ? selectedTab : 'overview';
  const tabs = <ContentTabs options={tabOptions} value={tab} onChange={setSelectedTab} />;

  return tab === 'overview' ? (
    <OverviewLayout event={event} tabs={tabs} onRefresh={query.refetch} />
  ) : (
    <TabLayout event={event} tabs={tabs} tab={tab} />
  );
}

import { useState } from 'react';
import { useGetCoachHubQuery } from '../../../api/generatedApi';
import { ContentTabs, QueryState, Screen } from '../../../components';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { HubPlayers, HubSessions } from '../components/HubLists';
import { HubOverview } from '../components/HubOverview';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'confirmed', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'players', label: 'Players' },
];

function HubTab({ tab, hub, refetchHub }) {
  if (tab === 'overview') {
    return <HubOverview hub={hub} refetchHub={refetchHub} />;
  }
  if (tab === 'players') {
    return <HubPlayers timeZone={hub.profile.timeZone} />;
  }
  return <HubSessions key={tab} phase={tab} />;
}

export function CoachHubScreen({ navigation }) {
  const [tab, setTab] = useState('overview');
  const query = useGetCoachHubQuery();
  const hasTabs = useCurrentUser().roles.includes('coach') && query.currentData?.profile;

  const noProfile = {
    icon: 'whistle-outline',
    title: 'Coach on Cutshot',
    message:
      'Add your bio, certification and price. Once an admin has verified you, players can book your time.',
    action: { label: 'Start your application', onPress: () => navigation.navigate('CoachEditor') },
  };

  return (
    <Screen
      title="Coach Hub"
      scroll={false}
      padded={false}
      belowHeader={hasTabs ? <ContentTabs options={TABS} value={tab} onChange={setTab} /> : null}
    >
      <QueryState padded query={query} isEmpty={({ profile }) => !profile} empty={noProfile}>
        {(hub) => <HubTab tab={tab} hub={hub} refetchHub={query.refetch} />}
      </QueryState>
    </Screen>
  );
}

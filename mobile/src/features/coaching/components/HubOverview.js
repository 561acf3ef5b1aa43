import { useNavigation } from '@react-navigation/native';
import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { ListGroup, ListRow, ScrollContent, StatStrip } from '../../../components';
import { formatMoney, formatPrice } from '../../../utils/money';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { NextPayoutCard } from '../../payments/components/NextPayoutCard';
import { getPriceUnit } from '../coachText';
import { summarizeWindows } from '../weeklyWindows';
import { HubRequests } from './HubRequests';
import { HubStatusNotice } from './HubStatusNotice';

function describeTerms(profile) {
  const price = [formatPrice(profile.pricePerHourCents), getPriceUnit(profile)].filter(Boolean);
  return `${price.join(' ')} · ${profile.offersTrial ? 'Free trial on' : 'No free trial'}`;
}

export function HubOverview({ hub, refetchHub }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requestsQuery = usePagedList(api.endpoints.listCoachSessions, {
    coachId: user.id,
    phase: 'requested',
  });
  const { profile } = hub;
  const stats = [
    { label: 'Upcoming', value: hub.upcomingCount },
    { label: 'Players', value: hub.playerCount },
    { label: 'Earned before fees', value: formatMoney(hub.earnedCents), highlighted: true },
  ];

  return (
    <ScrollContent onRefresh={() => Promise.all([refetchHub(), requestsQuery.refetch()])}>
      <HubStatusNotice profile={profile} />
      {user.roles.includes('coach') && (
        <>
          <StatStrip stats={stats} />
          <HubRequests query={requestsQuery} requestCount={hub.requestCount} />
          <NextPayoutCard />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="calendar-clock-outline"
          title="Availability"
          subtitle={summarizeWindows(profile.availability.windows)}
          onPress={() => navigation.navigate('Availability')}
        />
        <ListRow
          icon="pencil-outline"
          title="Profile and price"
          subtitle={describeTerms(profile)}
          onPress={() => navigation.navigate('CoachEditor')}
        />
        <ListRow
          icon="eye-outline"
          title="See what players see"
          onPress={() => navigation.navigate('CoachProfile', { coachId: user.id })}
        />
      </ListGroup>
    </ScrollContent>
  );
}

import { useGetEventQuery } from '../../../api/generatedApi';
import { EmptyState, QueryState, Screen } from '../../../components';
import { useLiveDraw } from '../../matches/hooks/useLiveDraw';
import { PlayoffReview } from '../components/PlayoffReview';
import { PoolReview } from '../components/PoolReview';
import { SeedingReview } from '../components/SeedingReview';

function canSeedPlayoff({ playoffStatus, matches }) {
  const hasStarted = ({ stage, status }) => stage !== 'pool' && ['live', 'final'].includes(status);
  return playoffStatus === 'ready' || (playoffStatus === 'published' && !matches.some(hasStarted));
}

function canEditPools({ format, playoffStatus, pools }) {
  const unscoredPools = pools.filter((pool) => !pool.hasScore);
  return format === 'pool_play' && playoffStatus === 'waiting' && unscoredPools.length > 1;
}

export function DrawPreviewScreen({ navigation, route }) {
  const { eventId } = route.params;
  const eventQuery = useGetEventQuery({ eventId });
  const drawQuery = useLiveDraw(eventId);
  const event = eventQuery.currentData;
  const draw = drawQuery.currentData;

  if (!event || !draw) {
    return (
      <Screen title="Seeds and draw">
        <QueryState query={event ? drawQuery : eventQuery} />
      </Screen>
    );
  }
  if (!draw.isPublished || draw.canRedraw) {
    return <SeedingReview event={event} publishedDraw={draw} />;
  }
  if (canSeedPlayoff(draw)) {
    return <PlayoffReview event={event} />;
  }
  if (canEditPools(draw)) {
    return <PoolReview event={event} drawQuery={drawQuery} />;
  }
  return (
    <Screen title="Seeds and draw" subtitle={event.name}>
      <EmptyState
        icon="lock-outline"
        title="The draw is set"
        message="Scores are in, so the seeds can't change. You can still replace an entry that hasn't played."
        action={{
          label: 'Open registrations',
          onPress: () => navigation.navigate('Registrations', { eventId }),
        }}
      />
    </Screen>
  );
}

import { useGetCoachSessionQuery } from '../../../api/generatedApi';
import { Notice, QueryState, Screen } from '../../../components';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { SessionFooter } from '../components/SessionFooter';
import { SessionNote } from '../components/SessionNote';
import { SessionPaymentCard } from '../components/SessionPaymentCard';
import { SessionPeerRow } from '../components/SessionPeerRow';
import { SessionSummaryCard } from '../components/SessionSummaryCard';
import { getStatusNotice } from '../sessionText';

export function SessionDetailScreen({ route }) {
  const query = useGetCoachSessionQuery({ sessionId: route.params.sessionId });
  const session = query.currentData;
  const isCoach = useCurrentUser().id === session?.coach.id;
  const notice = session && getStatusNotice(session, isCoach);

  return (
    <Screen
      title="Coaching session"
      onRefresh={query.refetch}
      offlineMessage="You’re offline. Changes need a connection."
      footer={session && <SessionFooter session={session} isCoach={isCoach} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            <SessionSummaryCard session={session} />
            {notice ? <Notice {...notice} /> : null}
            <SessionPeerRow session={session} isCoach={isCoach} />
            {session.status === 'completed' && <SessionNote session={session} />}
            <SessionPaymentCard session={session} isCoach={isCoach} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

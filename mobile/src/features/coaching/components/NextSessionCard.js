import { useNavigation } from '@react-navigation/native';
import { useListCoachSessionsQuery } from '../../../api/generatedApi';
import { ListGroup, ListRow, Stack } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatUpcomingTime } from '../coachText';

const TITLE_PREFIXES = {
  pending_payment: 'Payment due',
  requested: 'Requested',
  confirmed: 'Next session',
};

/** The pair's next session, if they have one. `hasGutter` is for a parent without padding. */
export function NextSessionCard({ coachId, playerId, hasGutter = false }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const query = useListCoachSessionsQuery({ coachId, playerId, phase: 'active', limit: 1 });
  const session = query.currentData?.items[0];

  if (!session) {
    return null;
  }
  const time = formatUpcomingTime(session.startAt, session.timeZone);
  return (
    <Stack style={hasGutter && styles.gutter}>
      <ListGroup>
        <ListRow
          icon="calendar-check-outline"
          title={`${TITLE_PREFIXES[session.status]}: ${time}`}
          subtitle={session.locationName}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        />
      </ListGroup>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  gutter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));

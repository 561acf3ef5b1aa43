import {
  Button,
  Card,
  Notice,
  QueryState,
  SectionHeader,
  SkeletonList,
  Stack,
} from '../../../components';
import { makeStyles } from '../../../theme';
import { RequestButtons } from './RequestButtons';
import { SessionRow } from './SessionRow';

function RequestCard({ session }) {
  const styles = useStyles();

  return (
    <Card padding={null} gap={null}>
      <SessionRow session={session} />
      <Stack style={styles.buttons}>
        <RequestButtons session={session} size="small" />
      </Stack>
    </Card>
  );
}

export function HubRequests({ query, requestCount }) {
  return (
    <Stack>
      <SectionHeader title="Requests" detail={requestCount > 0 && `${requestCount} waiting`} />
      <QueryState query={query} skeleton={<SkeletonList count={1} />}>
        {() =>
          query.items.length === 0 ? (
            <Notice icon="check-circle-outline" message="No requests are waiting for you." />
          ) : (
            query.items.map((session) => <RequestCard key={session.id} session={session} />)
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button label="Show more requests" variant="text" onPress={() => query.fetchNextPage()} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  buttons: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));

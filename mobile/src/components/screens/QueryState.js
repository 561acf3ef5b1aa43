import { getErrorMessage } from '../../api/errorMessages';
import { useIsOffline } from '../../services/connectivity';
import { Stack } from '../layout/Stack';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** Renders the loading, error or offline state of a query that has no data. */
export function QueryFallback({ query, skeleton = <SkeletonList /> }) {
  const isOffline = useIsOffline();
  const retryAction = { label: 'Retry', icon: 'refresh', onPress: query.refetch };

  if (!query.error || query.isFetching) {
    return skeleton;
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Not available offline"
        message="This hasn't been saved on your phone yet. It will load when you're back online."
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title="That didn't load"
      message={getErrorMessage(query.error)}
      action={retryAction}
    />
  );
}

export function QueryState({ query, skeleton, isEmpty, empty, padded = false, children }) {
  const data = query.currentData;

  if (data !== undefined && !isEmpty?.(data)) {
    return children(data);
  }
  return (
    <Stack gap="lg" padding={padded ? 'gutter' : null}>
      {data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <EmptyState {...empty} />
      )}
    </Stack>
  );
}

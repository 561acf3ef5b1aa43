import { FlatList, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getErrorMessage } from '../../api/errorMessages';
import { useIsOffline } from '../../services/connectivity';
import { makeStyles } from '../../theme';
import { Notice } from '../display/Notice';
import { Stack } from '../layout/Stack';
import { useContentBottomInset } from './ContentInsetContext';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryState';
import { useRefreshControl } from './useRefreshControl';

function getItemId(item) {
  return String(item.id);
}

function ListFooter({ query }) {
  const isOffline = useIsOffline();

  if (query.isFetchingNextPage) {
    return (
      <Stack padding="lg">
        <ActivityIndicator aria-label="Loading more" />
      </Stack>
    );
  }
  if (query.error && !isOffline) {
    const retryAction = { label: 'Retry', onPress: query.refetch };
    return (
      <Stack padding="sm">
        <Notice tone="error" message={getErrorMessage(query.error)} action={retryAction} />
      </Stack>
    );
  }
  return null;
}

export function PagedList({
  query,
  items = query.items ?? query.currentData?.items ?? query.currentData,
  renderItem,
  keyExtractor = getItemId,
  header,
  empty,
  skeleton,
  grouped = false,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}) {
  const styles = useStyles();
  const paddingBottom = useContentBottomInset();
  const refreshControl = useRefreshControl(() => (query.isUninitialized ? null : onRefresh()));
  const isLoaded = query.currentData !== undefined;
  const rows = isLoaded ? (items ?? []) : [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.error) {
      query.fetchNextPage();
    }
  }

  function renderGroupedItem(rowInfo) {
    const isFirst = rowInfo.index === 0;
    const isLast = rowInfo.index === rows.length - 1;
    return (
      <View style={[styles.groupedRow, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {renderItem(rowInfo)}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={keyExtractor}
      renderItem={grouped ? renderGroupedItem : renderItem}
      ItemSeparatorComponent={grouped ? null : RowSeparator}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        isLoaded ? (
          empty && <EmptyState {...empty} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={isLoaded ? <ListFooter query={query} /> : null}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}

function RowSeparator() {
  const styles = useStyles();

  return <View style={styles.separator} />;
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
  groupedRow: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));

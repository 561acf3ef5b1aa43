import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { QueryState, SkeletonList, Stack } from '../../../components';
import { makeStyles } from '../../../theme';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useReadReceipt } from '../hooks/useReadReceipt';
import { getMessageListArgs } from '../messageCache';
import { selectThreadQueue } from '../messageQueueSlice';
import { buildMessageRows } from '../messageRows';
import { MessageBubble } from './MessageBubble';

const EMPTY_STATE = {
  icon: 'message-text-outline',
  title: 'Say hello',
  message: 'Ask about sessions, drills or the next tournament.',
};

function renderRow({ item: { id, ...bubbleProps } }) {
  return <MessageBubble key={id} {...bubbleProps} />;
}

export function MessageList({ threadId }) {
  const styles = useStyles();
  const user = useCurrentUser();
  const query = usePagedList(api.endpoints.listMessages, getMessageListArgs(threadId));
  const queuedMessages = useSelector((state) => selectThreadQueue(state, threadId));
  const rows = useMemo(
    () => buildMessageRows(query.items, queuedMessages, user.id),
    [query.items, queuedMessages, user.id],
  );
  const newestUnread = query.items.find(
    (message) => message.senderId !== user.id && !message.readAt,
  );
  useReadReceipt(threadId, newestUnread?.id);

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  if (rows.length === 0) {
    return (
      <Stack flex padding="lg" justify="center">
        <QueryState
          query={query}
          skeleton={<SkeletonList variant="row" />}
          isEmpty={() => true}
          empty={EMPTY_STATE}
        />
      </Stack>
    );
  }
  return (
    <FlatList
      inverted
      // On Android, text in a list that clips its subviews cannot be selected.
      removeClippedSubviews={false}
      data={rows}
      renderItem={renderRow}
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));

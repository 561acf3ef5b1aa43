import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { PagedList, Screen, SkeletonList } from '../../../components';
import { ThreadRow } from '../components/ThreadRow';

export function MessagesScreen({ navigation }) {
  const query = usePagedList(api.endpoints.listThreads);

  return (
    <Screen title="Messages" scroll={false} padded={false}>
      <PagedList
        grouped
        query={query}
        skeleton={<SkeletonList variant="row" />}
        empty={{
          icon: 'message-text-outline',
          title: 'No messages yet',
          message: 'Ask a coach anything before you book.',
          action: {
            label: 'Find a coach',
            onPress: () => navigation.popTo('Tabs', { screen: 'Coaches' }),
          },
        }}
        renderItem={({ item: thread }) => (
          <ThreadRow
            thread={thread}
            onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
          />
        )}
      />
    </Screen>
  );
}

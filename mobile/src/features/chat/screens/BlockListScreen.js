import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Avatar, ListRow, PagedList, Screen, SkeletonList } from '../../../components';
import { UnblockButton } from '../components/UnblockButton';

export function BlockListScreen({ navigation }) {
  const query = usePagedList(api.endpoints.listBlockedUsers);

  return (
    <Screen title="Blocked people" scroll={false} padded={false}>
      <PagedList
        grouped
        query={query}
        skeleton={<SkeletonList variant="row" />}
        empty={{
          icon: 'account-cancel-outline',
          title: 'Nobody is blocked',
          message: 'You can block someone from the menu in your chat with them.',
          action: { label: 'Open messages', onPress: () => navigation.navigate('Messages') },
        }}
        renderItem={({ item: user }) => (
          <ListRow
            title={user.displayName}
            subtitle={`@${user.username}`}
            leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} />}
            trailing={<UnblockButton user={user} size="small" />}
          />
        )}
      />
    </Screen>
  );
}

import { api, useMarkNotificationsReadMutation } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { useToastMutation } from '../../../api/useToastMutation';
import { IconButton, PagedList, Screen, SectionHeader, SkeletonList } from '../../../components';
import { useOpenLink } from '../../../navigation/useOpenLink';
import { NotificationRow } from '../components/NotificationRow';
import { useUnreadNotificationCount } from '../hooks/useUnreadNotificationCount';

export function NotificationInboxScreen({ navigation }) {
  const query = usePagedList(api.endpoints.listNotifications);
  const unreadCount = useUnreadNotificationCount();
  const openLink = useOpenLink();
  const [markRead] = useMarkNotificationsReadMutation();
  const [markAllRead] = useToastMutation(useMarkNotificationsReadMutation);

  function openNotification({ id, link, readAt }) {
    if (readAt === null) {
      markRead({ notificationReadRequest: { notificationId: id } });
    }
    openLink(link);
  }

  return (
    <Screen
      title="Notifications"
      scroll={false}
      padded={false}
      actions={
        <IconButton
          icon="cog-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        grouped
        query={query}
        header={
          unreadCount > 0 && query.items.length > 0 ? (
            <SectionHeader
              variant="overline"
              title={`${unreadCount} unread`}
              action={{
                label: 'Mark all read',
                onPress: () => markAllRead({ notificationReadRequest: {} }),
              }}
            />
          ) : null
        }
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={{
          icon: 'bell-outline',
          title: 'Nothing yet',
          message: 'Match times, bookings and news from your events will be here.',
          action: {
            label: 'Find a game',
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          },
        }}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  );
}

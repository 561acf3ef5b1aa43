import { useNavigation } from '@react-navigation/native';

import { useGetUnreadMessageCountQuery } from '../../../api/generatedApi';
import { IconButton } from '../../../components';
import { useUnreadNotificationCount } from '../../notifications/hooks/useUnreadNotificationCount';

export function DiscoverActions() {
  const navigation = useNavigation();
  const unreadMessageCount = useGetUnreadMessageCountQuery().data?.unreadCount;
  const unreadNotificationCount = useUnreadNotificationCount();

  return (
    <>
      <IconButton
        icon="calendar-blank-outline"
        label="Schedule"
        onPress={() => navigation.navigate('Schedule')}
      />
      <IconButton
        icon="message-outline"
        label="Messages"
        badgeCount={unreadMessageCount}
        onPress={() => navigation.navigate('Messages')}
      />
      <IconButton
        icon="bell-outline"
        label="Notifications"
        badgeCount={unreadNotificationCount}
        onPress={() => navigation.navigate('NotificationInbox')}
      />
    </>
  );
}

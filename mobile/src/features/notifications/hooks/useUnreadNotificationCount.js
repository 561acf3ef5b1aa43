import { useCountUnreadNotificationsQuery } from '../../../api/generatedApi';

export function useUnreadNotificationCount() {
  return useCountUnreadNotificationsQuery().data?.unreadCount ?? 0;
}

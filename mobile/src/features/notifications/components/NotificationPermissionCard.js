import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import {
  notificationPermissionChanged,
  selectNotificationPermission,
} from '../notificationPermissionSlice';

/** Offers the system prompt until it is answered. `showsDenial` also explains a refusal. */
export function NotificationPermissionCard({ message, showsDenial = false }) {
  const dispatch = useDispatch();
  const { notifications, sharing } = useServices();
  const permission = useSelector(selectNotificationPermission);

  async function requestPermission() {
    dispatch(notificationPermissionChanged(await notifications.requestPermission()));
  }

  if (permission === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        title="Turn on notifications"
        message={message}
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (permission === 'denied' && showsDenial) {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off"
        message="Allow them for Cutshot in your phone's settings."
        action={{ label: 'Settings', onPress: sharing.openSettings }}
      />
    );
  }
  return null;
}

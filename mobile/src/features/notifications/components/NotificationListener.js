import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import {
  useMarkNotificationsReadMutation,
  useRegisterDeviceTokenMutation,
} from '../../../api/generatedApi';
import { navigationRef } from '../../../navigation/navigationRef';
import { useOpenLink } from '../../../navigation/useOpenLink';
import { useServices } from '../../../services/ServicesContext';
import { useSocketEvent } from '../../../services/socket';
import { selectToken } from '../../../store/sessionSlice';
import { NOTIFICATION_CATEGORIES } from '../categories';
import { notificationPermissionChanged } from '../notificationPermissionSlice';

function isChatOnScreen(link) {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (
    AppState.currentState === 'active' &&
    route?.name === 'Chat' &&
    link === `chats/${route.params.threadId}`
  );
}

/** Shows the server's pushes on the device, and opens the link of one that is pressed. */
export function NotificationListener() {
  const dispatch = useDispatch();
  const store = useStore();
  const openLink = useOpenLink();
  const { notifications, crashReporter } = useServices();
  const [markRead] = useMarkNotificationsReadMutation();
  const [registerDeviceToken] = useRegisterDeviceTokenMutation();

  useEffect(() => {
    notifications
      .getDeviceToken()
      .then((deviceTokenCreate) => registerDeviceToken({ deviceTokenCreate }))
      .catch(crashReporter.recordError);
  }, [crashReporter, notifications, registerDeviceToken]);

  useEffect(() => {
    function refreshPermission() {
      notifications
        .getPermission()
        .then((permission) => dispatch(notificationPermissionChanged(permission)))
        .catch(crashReporter.recordError);
    }
    refreshPermission();
    // The user can change the permission in the system settings.
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [crashReporter, dispatch, notifications]);

  useEffect(
    () =>
      notifications.subscribeToPresses(({ link, notificationId }) => {
        openLink(link);
        if (notificationId) {
          markRead({ notificationReadRequest: { notificationId } });
        }
      }),
    [markRead, notifications, openLink],
  );

  // Android also unmounts the app when it is closed, and reminders have to outlive that.
  useEffect(
    () => () => {
      if (!selectToken(store.getState())) {
        notifications.cancelAll().catch(crashReporter.recordError);
      }
    },
    [crashReporter, notifications, store],
  );

  useSocketEvent('notification:new', ({ id, category, title, body, link }) => {
    if (!isChatOnScreen(link)) {
      const channel = { id: category, name: NOTIFICATION_CATEGORIES[category].label };
      notifications
        .showNotification({ notificationId: id, channel, title, body, link })
        .catch(crashReporter.recordError);
    }
  });

  return null;
}

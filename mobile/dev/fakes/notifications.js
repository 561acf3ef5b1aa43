/** Records what the device would show. The prompt grants permission. */
export function createFakeNotifications(initialPermission = 'undetermined') {
  let permission = initialPermission;
  let pressListener = null;

  const notifications = {
    shownNotifications: [],
    reminders: [],
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return permission;
    },
    getDeviceToken: async () => ({ token: 'fake-installation', platform: 'ios' }),
    async showNotification(content) {
      notifications.shownNotifications.push(content);
    },
    async replaceReminders(reminders) {
      notifications.reminders = reminders;
    },
    async cancelAll() {
      notifications.shownNotifications = [];
      notifications.reminders = [];
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      return () => {
        pressListener = null;
      };
    },
    pressNotification: (press) => pressListener(press),
  };
  return notifications;
}

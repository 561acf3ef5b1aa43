import { notificationPermissionSlice } from './notificationPermissionSlice';

export default {
  reducers: { notificationPermission: notificationPermissionSlice.reducer },
  offlineEndpoints: { listNotifications: 1, listNotificationToggles: 1 },
};

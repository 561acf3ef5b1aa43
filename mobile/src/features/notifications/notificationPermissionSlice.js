import { createSlice } from '@reduxjs/toolkit';

export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  // 'checking', 'undetermined', 'granted' or 'denied'.
  initialState: 'checking',
  reducers: {
    notificationPermissionChanged: (state, { payload: permission }) => permission,
  },
});

export const { notificationPermissionChanged } = notificationPermissionSlice.actions;

export const selectNotificationPermission = (state) => state.notificationPermission;

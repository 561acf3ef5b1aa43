import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import {
  useGetUpcomingAgendaQuery,
  useListNotificationTogglesQuery,
} from '../../../api/generatedApi';
import { useServices } from '../../../services/ServicesContext';
import { selectNotificationPermission } from '../../notifications/notificationPermissionSlice';
import { buildReminders } from '../reminders';

/** Keeps the device's reminders equal to the user's schedule, so that they fire with the app closed. */
export function ReminderListener() {
  const { notifications, crashReporter } = useServices();
  const hasPermission = useSelector(selectNotificationPermission) === 'granted';
  const items = useGetUpcomingAgendaQuery().data?.items;
  const { data: toggles } = useListNotificationTogglesQuery();

  useEffect(() => {
    if (hasPermission && items && toggles) {
      notifications
        .replaceReminders(buildReminders(items, toggles))
        .catch(crashReporter.recordError);
    }
  }, [crashReporter, hasPermission, items, notifications, toggles]);

  return null;
}

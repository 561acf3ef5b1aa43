import { useDispatch } from 'react-redux';
import {
  api,
  useListNotificationTogglesQuery,
  useUpdateNotificationToggleMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { ListGroup, QueryState, Screen, SkeletonList, SwitchRow, Text } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { NOTIFICATION_CATEGORIES } from '../categories';
import { NotificationPermissionCard } from '../components/NotificationPermissionCard';

export function NotificationSettingsScreen() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const query = useListNotificationTogglesQuery();
  const [saveToggle] = useToastMutation(useUpdateNotificationToggleMutation);

  async function updateToggle(category, isEnabled) {
    const patch = dispatch(
      api.util.updateQueryData('listNotificationToggles', undefined, (toggles) => {
        toggles.find((toggle) => toggle.category === category).isEnabled = isEnabled;
      }),
    );
    const { error } = await saveToggle({ notificationToggle: { category, isEnabled } });
    if (error) {
      patch.undo();
    }
  }

  return (
    <Screen title="Notification settings" onRefresh={query.refetch}>
      <NotificationPermissionCard showsDenial message="Your phone needs your OK to show them." />
      <QueryState query={query} skeleton={<SkeletonList variant="row" count={6} />}>
        {(toggles) => (
          <>
            <ListGroup>
              {toggles.map(({ category, isEnabled }) => (
                <SwitchRow
                  key={category}
                  icon={NOTIFICATION_CATEGORIES[category].icon}
                  title={NOTIFICATION_CATEGORIES[category].label}
                  subtitle={NOTIFICATION_CATEGORIES[category].description}
                  value={isEnabled}
                  disabled={isOffline}
                  onChange={(value) => updateToggle(category, value)}
                />
              ))}
            </ListGroup>
            <Text variant="meta" color="textSecondary">
              Turning one off stops its alerts and reminders. Your inbox still keeps everything, and
              we always email you about money, deadlines and changes of time or venue.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

import { act, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../tests/renderScreen';
import { selectPendingLink } from '../../../store/pendingLinkSlice';
import { signedOut } from '../../../store/sessionSlice';
import { NotificationListener } from './NotificationListener';

const PUSH = { id: 7, category: 'team', title: 'Team invite', body: 'Join us.', link: 'teams' };
const TOKEN_ROUTE = 'PUT /api/notifications/device-token';

function renderListener() {
  return renderWithProviders(<NotificationListener />, {
    responses: { [TOKEN_ROUTE]: {}, 'POST /api/notifications/read': {} },
  });
}

it('registers the device token', async () => {
  const { fakeApi } = await renderListener();
  await waitFor(() =>
    expect(fakeApi.getRequests(TOKEN_ROUTE)[0].body.token).toBe('fake-installation'),
  );
});

it('does not prompt for permission by itself', async () => {
  const { store } = await renderListener();
  expect(store.getState().notificationPermission).toBe('undetermined');
});

it('shows a push in the channel of its category', async () => {
  const { services, socket } = await renderListener();
  await socket.receive('notification:new', PUSH);
  expect(services.notifications.shownNotifications).toMatchObject([
    { title: 'Team invite', link: 'teams', channel: { id: 'team', name: 'Teams' } },
  ]);
});

it('opens the link of a pressed notification', async () => {
  const { services, store } = await renderListener();
  await act(async () => services.notifications.pressNotification({ link: 'teams' }));
  expect(selectPendingLink(store.getState())).toBe('teams');
});

it('keeps reminders when the app closes', async () => {
  const { services, unmount } = await renderListener();
  await services.notifications.replaceReminders([{ id: 'reminder' }]);
  unmount();
  expect(services.notifications.reminders).toHaveLength(1);
});

it('cancels reminders at sign-out', async () => {
  const { services, store, unmount } = await renderListener();
  await services.notifications.replaceReminders([{ id: 'reminder' }]);
  await act(async () => store.dispatch(signedOut()));
  unmount();
  expect(services.notifications.reminders).toEqual([]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { selectPendingLink } from '../../../store/pendingLinkSlice';
import { NotificationInboxScreen } from './NotificationInboxScreen';

const READ_ROUTE = 'POST /api/notifications/read';
const NOTIFICATION = {
  id: 7,
  category: 'team',
  title: 'Team invite',
  body: 'Block Party invited you.',
  link: 'teams',
  createdAt: '2027-01-05T15:00:00Z',
  readAt: null,
};

function renderInbox(notifications = [NOTIFICATION]) {
  return renderScreen(NotificationInboxScreen, {
    responses: {
      'GET /api/notifications': buildPage(notifications),
      'GET /api/notifications/unread-count': { unreadCount: notifications.length },
      [READ_ROUTE]: {},
    },
  });
}

it('opens a pressed notification and marks it read', async () => {
  const { fakeApi, store } = await renderInbox();
  fireEvent.press(await screen.findByText('Team invite'));
  await waitFor(() =>
    expect(fakeApi.getRequests(READ_ROUTE)[0].body).toEqual({ notificationId: 7 }),
  );
  expect(selectPendingLink(store.getState())).toBe('teams');
});

it('marks everything read', async () => {
  const { fakeApi } = await renderInbox();
  fireEvent.press(await screen.findByText('Mark all read'));
  await waitFor(() => expect(fakeApi.getRequests(READ_ROUTE)[0].body).toEqual({}));
});

it('shows the empty state', async () => {
  await renderInbox([]);
  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { networkError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const UPDATE_ROUTE = 'PUT /api/notifications/toggles';

function renderSettings({ permission = 'granted', updateResponse = {} } = {}) {
  return renderScreen(NotificationSettingsScreen, {
    state: { notificationPermission: permission },
    responses: {
      'GET /api/notifications/toggles': [{ category: 'court_availability', isEnabled: true }],
      [UPDATE_ROUTE]: updateResponse,
    },
  });
}

const findToggle = () => screen.findByRole('switch', { name: /Court availability/ });

it('saves a toggle', async () => {
  const { fakeApi } = await renderSettings();
  fireEvent(await findToggle(), 'valueChange', false);
  const expectedBody = { category: 'court_availability', isEnabled: false };
  await waitFor(() => expect(fakeApi.getRequests(UPDATE_ROUTE)[0].body).toEqual(expectedBody));
});

it('restores a toggle whose save failed', async () => {
  await renderSettings({ updateResponse: networkError() });
  fireEvent(await findToggle(), 'valueChange', false);
  await screen.findByText(/Can't reach Cutshot/);
  expect(await findToggle()).toHaveProp('value', true);
});

it('asks for permission on request', async () => {
  const { store } = await renderSettings({ permission: 'undetermined' });
  fireEvent.press(screen.getByText('Turn on'));
  await waitFor(() => expect(store.getState().notificationPermission).toBe('granted'));
});

it('explains a denied permission', async () => {
  await renderSettings({ permission: 'denied' });
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../tests/factories';
import { networkError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { LaunchScreen } from './LaunchScreen';

it('loads the user on Retry after a failure', async () => {
  const { fakeApi, store } = await renderScreen(LaunchScreen, {
    state: { session: { isRestored: true, token: 'session', user: null } },
    responses: { 'GET /api/me': networkError() },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeApi.setResponse('GET /api/me', buildUser());
  fireEvent.press(retryButton);
  await waitFor(() => expect(store.getState().session.user).toEqual(buildUser()));
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function renderDeletion(check) {
  const view = await renderScreen(DeleteAccountScreen, {
    responses: {
      'GET /api/me/deletion-check': { openEventCount: 0, unsentPayoutCents: 0, ...check },
      'DELETE /api/me': null,
    },
  });
  await screen.findByText('Your data is erased');
  return view;
}

it('deletes the account and signs out after confirmation', async () => {
  const { fakeApi, store } = await renderDeletion();
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete forever' }));
  await waitFor(() => expect(store.getState().session.token).toBeNull());
  expect(fakeApi.getRequests('DELETE /api/me')).toHaveLength(1);
});

it('is disabled while the user organizes an open event', async () => {
  await renderDeletion({ openEventCount: 2 });
  expect(screen.getByText('You organize 2 open events')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('warns of an unsent payout', async () => {
  await renderDeletion({ unsentPayoutCents: 11400 });
  expect(screen.getByText("$114 hasn't been paid out")).toBeOnTheScreen();
});

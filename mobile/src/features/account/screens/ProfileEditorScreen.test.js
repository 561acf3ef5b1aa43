import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';

it('saves a new name and goes back', async () => {
  const { navigation, store } = await renderScreen(ProfileEditorScreen, {
    responses: {
      'PUT /api/me/profile': ({ body }) => buildUser({ displayName: body.displayName }),
    },
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya Lane');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  expect(store.getState().session.user.displayName).toBe('Maya Lane');
});

it('uploads the picked photo', async () => {
  await renderScreen(ProfileEditorScreen, { responses: { 'PUT /api/me/photo': null } });
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  expect(await screen.findByText('Photo updated.')).toBeOnTheScreen();
});

it('says so when the photo library cannot be opened', async () => {
  const imagePicker = { pickImage: () => Promise.reject(new Error('permission')) };
  await renderScreen(ProfileEditorScreen, { services: { imagePicker } });
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  expect(await screen.findByText(/couldn't open your photos/)).toBeOnTheScreen();
});

it('disables Save when offline', async () => {
  await renderScreen(ProfileEditorScreen, { offline: true });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

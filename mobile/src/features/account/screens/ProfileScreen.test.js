import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { ProfileScreen } from './ProfileScreen';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows no hub to a player', async () => {
  await renderScreen(ProfileScreen);
  expect(screen.queryByText(/Hub|Admin Review|Payouts/)).toBeNull();
});

it.each([
  ['organizer', /Organizer Hub/, 'OrganizerHub'],
  ['coach', /Coach Hub/, 'CoachHub'],
  ['admin', /Admin Review/, 'AdminReview'],
])('opens the hub of the %s role', async (role, buttonName, screenName) => {
  const { navigation } = await renderScreen(ProfileScreen, { user: { roles: ['player', role] } });
  await pressButton(buttonName);
  expect(navigation.navigate).toHaveBeenCalledWith(screenName);
});

it('shows why a role request was declined', async () => {
  const request = { role: 'organizer', status: 'rejected', decisionReason: 'Name the league.' };
  await renderScreen(ProfileScreen, { user: { roleRequests: [request] } });
  expect(screen.getByText('Declined: Name the league.')).toBeOnTheScreen();
});

it('sends an organizer request with its note', async () => {
  const route = 'POST /api/me/role-requests';
  const { fakeApi } = await renderScreen(ProfileScreen, { responses: { [route]: null } });
  await pressButton(/Become an organizer/);
  fireEvent.changeText(await screen.findByLabelText('What do you plan to run?'), 'A league');
  await pressButton('Send request');
  await screen.findByText(/Request sent/);
  expect(fakeApi.getRequests(route)[0].body).toEqual({ role: 'organizer', note: 'A league' });
});

it('stores the chosen theme', async () => {
  const { store } = await renderScreen(ProfileScreen);
  fireEvent.press(screen.getByText('Dark'));
  expect(store.getState().preferences.theme).toBe('dark');
});

it('revokes the session on sign-out', async () => {
  const route = 'DELETE /api/auth/session';
  const { fakeApi, store } = await renderScreen(ProfileScreen, { responses: { [route]: null } });
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await waitFor(() => expect(store.getState().session.token).toBeNull());
  expect(fakeApi.getRequests(route)).toHaveLength(1);
});

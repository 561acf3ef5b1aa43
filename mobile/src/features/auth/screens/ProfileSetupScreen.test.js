import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCity, buildUser } from '../../../../tests/factories';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const UPDATE_PROFILE = 'PUT /api/me/profile';
const REQUEST_ROLE = 'POST /api/me/role-requests';

const renderSetup = (profileResponse = buildUser()) =>
  renderScreen(ProfileSetupScreen, {
    user: { displayName: '', username: null, homeCity: null, isProfileComplete: false },
    responses: {
      'GET /api/cities': [buildCity()],
      [UPDATE_PROFILE]: profileResponse,
      [REQUEST_ROLE]: null,
    },
  });

async function fillProfile() {
  fireEvent.changeText(screen.getByLabelText('Name'), ' Zoë Park ');
  fireEvent.changeText(screen.getByLabelText('Username'), ' @Zoe.Park');
  fireEvent.press(screen.getByRole('button', { name: /Home city/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Raleigh, NC' }));
}

const submitProfile = () => fireEvent.press(screen.getByText('Start playing'));

it('saves the normalized profile', async () => {
  const { fakeApi, store } = await renderSetup();
  await fillProfile();
  submitProfile();
  await waitFor(() => expect(store.getState().session.user.isProfileComplete).toBe(true));
  expect(fakeApi.getRequests(UPDATE_PROFILE)[0].body).toEqual({
    displayName: 'Zoë Park',
    username: 'zoe.park',
    homeCityId: buildCity().id,
  });
});

it('requests the chosen role', async () => {
  const { fakeApi } = await renderSetup();
  fireEvent(screen.getByLabelText('Organize events'), 'valueChange', true);
  await fillProfile();
  submitProfile();
  await waitFor(() =>
    expect(fakeApi.getRequests(REQUEST_ROLE)).toMatchObject([{ body: { role: 'organizer' } }]),
  );
});

it('names each missing field', async () => {
  await renderSetup();
  submitProfile();
  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Pick your home city.')).toBeOnTheScreen();
});

it('says when the username is taken', async () => {
  await renderSetup(apiError(409, 'username_taken'));
  await fillProfile();
  submitProfile();
  expect(await screen.findByText(/username is taken/)).toBeOnTheScreen();
});

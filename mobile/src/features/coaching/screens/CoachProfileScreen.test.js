import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildCoach, buildProgress, buildSession } from '../testFactories';
import { CoachProfileScreen } from './CoachProfileScreen';

function renderProfile(coachOverrides, options) {
  return renderScreen(CoachProfileScreen, {
    params: { coachId: 'coach-1' },
    responses: {
      'GET /api/coaches/coach-1': buildCoach(coachOverrides),
      'GET /api/coaches/coach-1/players/user-1/progress': buildProgress([2, 4]),
      'GET /api/coach-sessions': buildPage([buildSession()]),
    },
    ...options,
  });
}

it('shows the change of a skill since the first note', async () => {
  await renderProfile();

  expect(await screen.findByLabelText('Serve: 4 out of 5, up 2')).toBeOnTheScreen();
});

it('opens the next session', async () => {
  const { navigation } = await renderProfile();

  await fireEvent.press(await screen.findByRole('button', { name: /^Next session/ }));

  expect(navigation.navigate).toHaveBeenCalledWith('SessionDetail', { sessionId: 'session-1' });
});

it('hides the trial once it is used', async () => {
  await renderProfile({ isTrialAvailable: false });
  await screen.findByText('Renee Cole');

  expect(screen.queryByText('Book your free trial')).not.toBeOnTheScreen();
});

it('disables booking when offline', async () => {
  await renderProfile({}, { offline: true });

  expect(await screen.findByRole('button', { name: 'Pick a time' })).toBeDisabled();
});

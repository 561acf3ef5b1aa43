import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildHub, buildSession, COACH_USER } from '../testFactories';
import { CoachHubScreen } from './CoachHubScreen';

const ACCEPT_ROUTE = 'POST /api/coach-sessions/session-1/accept';

function renderHub(hub, user) {
  return renderScreen(CoachHubScreen, {
    user,
    responses: {
      'GET /api/me/coach': hub,
      'GET /api/coach-sessions': buildPage([buildSession({ status: 'requested' })]),
      [ACCEPT_ROUTE]: buildSession(),
    },
  });
}

it('offers the application to a user with no profile', async () => {
  await renderHub({ ...buildHub(), profile: null });

  expect(await screen.findByRole('button', { name: 'Start your application' })).toBeOnTheScreen();
});

it('shows the reason for a rejected certification', async () => {
  const request = { role: 'coach', status: 'rejected', decisionReason: 'It has expired.' };

  await renderHub(buildHub({ isCertified: false }), { roleRequests: [request] });

  expect(await screen.findByText('It has expired.')).toBeOnTheScreen();
});

it('accepts a request', async () => {
  const { fakeApi } = await renderHub(buildHub(), COACH_USER);

  await fireEvent.press(await screen.findByRole('button', { name: 'Accept' }));

  await waitFor(() => expect(fakeApi.getRequests(ACCEPT_ROUTE)).toHaveLength(1));
});

import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildSession, COACH_USER } from '../testFactories';
import { SessionDetailScreen } from './SessionDetailScreen';

const SESSION_ROUTE = 'GET /api/coach-sessions/session-1';

function renderSession(overrides, options) {
  return renderScreen(SessionDetailScreen, {
    params: { sessionId: 'session-1' },
    responses: { [SESSION_ROUTE]: buildSession(overrides) },
    ...options,
  });
}

it('states the refund before cancelling', async () => {
  await renderSession();

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel session' }));

  expect(await screen.findByText('You get $55 back.')).toBeOnTheScreen();
});

it('warns when the refund deadline passed while the screen was open', async () => {
  const { fakeApi } = await renderSession();
  const cancelButton = await screen.findByRole('button', { name: 'Cancel session' });
  fakeApi.setResponse(SESSION_ROUTE, buildSession({ refundableCents: 0 }));

  fireEvent.press(cancelButton);

  expect(await screen.findByText(/your \$55 won’t be refunded/)).toBeOnTheScreen();
});

it('offers the coach a note after the session', async () => {
  const { navigation } = await renderSession(
    { status: 'completed', isCancellable: false },
    { user: COACH_USER },
  );

  await fireEvent.press(await screen.findByRole('button', { name: 'Write a progress note' }));

  expect(navigation.navigate).toHaveBeenCalledWith('NoteEditor', { sessionId: 'session-1' });
});

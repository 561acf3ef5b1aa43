import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../tests/factories';
import { apiError, networkError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

const SIGN_IN = 'POST /api/auth/code';

async function typeCode(text, response) {
  const view = await renderScreen(VerifyCodeScreen, {
    user: null,
    params: { email: 'maya@example.com' },
    responses: { [SIGN_IN]: response },
  });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  return view;
}

it('signs in with a pasted code that has spaces', async () => {
  const { fakeApi, store } = await typeCode(' 482 913 ', { token: 'session', user: buildUser() });
  await waitFor(() => expect(store.getState().session.token).toBe('session'));
  expect(fakeApi.getRequests(SIGN_IN)[0].body.code).toBe('482913');
});

it('shows the remaining tries after a wrong code', async () => {
  await typeCode('000000', apiError(422, 'wrong_code', { remainingAttemptCount: 4 }));
  expect(await screen.findByText("That code isn't right. 4 tries left.")).toBeOnTheScreen();
});

it('keeps the code when the server is unreachable', async () => {
  await typeCode('482913', networkError());
  await screen.findByText(/Can't reach Cutshot/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeIdentityProvider } from '../../../../dev/fakes/identityProvider';
import { buildUser } from '../../../../tests/factories';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { SignInScreen } from './SignInScreen';

const SEND_EMAIL = 'POST /api/auth/emails';

function submitEmail(text) {
  fireEvent.changeText(screen.getByLabelText('Email address'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a sign-in link' }));
}

it('opens the code screen with the normalized address', async () => {
  const { navigation } = await renderScreen(SignInScreen, {
    user: null,
    responses: { [SEND_EMAIL]: null },
  });
  submitEmail('  Maya@Example.com ');
  await waitFor(() =>
    expect(navigation.navigate).toHaveBeenCalledWith('VerifyCode', { email: 'maya@example.com' }),
  );
});

it('sends nothing for a malformed address', async () => {
  const { fakeApi } = await renderScreen(SignInScreen, { user: null });
  submitEmail('maya@');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(fakeApi.getRequests(SEND_EMAIL)).toEqual([]);
});

it('says so when the email cannot be sent', async () => {
  const responses = { [SEND_EMAIL]: apiError(503, 'mail_unavailable') };
  await renderScreen(SignInScreen, { user: null, responses });
  submitEmail('maya@example.com');
  expect(await screen.findByText(/couldn't send the email/)).toBeOnTheScreen();
});

describe('with a provider', () => {
  const SIGN_IN = 'POST /api/auth/provider';

  async function pressGoogle(signIn) {
    const view = await renderScreen(SignInScreen, {
      user: null,
      responses: { [SIGN_IN]: { token: 'session', user: buildUser() } },
      services: { googleSignIn: { ...createFakeIdentityProvider('Google', {}), signIn } },
    });
    await act(async () => fireEvent.press(screen.getByRole('button', { name: /Google/ })));
    return view;
  }

  it('exchanges the ID token for a session', async () => {
    const { fakeApi, store } = await pressGoogle(async () => ({ idToken: 'jwt' }));
    await waitFor(() => expect(store.getState().session.token).toBe('session'));
    expect(fakeApi.getRequests(SIGN_IN)[0].body).toEqual({ provider: 'google', idToken: 'jwt' });
  });

  it('sends nothing when the user cancels', async () => {
    const { fakeApi } = await pressGoogle(async () => null);
    expect(fakeApi.getRequests(SIGN_IN)).toEqual([]);
  });

  it('suggests email when the provider refuses', async () => {
    await pressGoogle(() => Promise.reject(new Error('refused')));
    expect(await screen.findByText(/Google couldn't sign you in/)).toBeOnTheScreen();
  });
});

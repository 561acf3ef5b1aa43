import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../tests/factories';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { SignInLinkScreen } from './SignInLinkScreen';

const renderLink = (response) =>
  renderScreen(SignInLinkScreen, {
    user: null,
    params: { token: 'link-token' },
    responses: { 'POST /api/auth/link': response },
  });

it('stores the session token', async () => {
  const { services } = await renderLink({ token: 'session', user: buildUser() });
  await waitFor(async () => expect(await services.tokenStorage.loadToken()).toBe('session'));
});

it('offers a new link when this one has expired', async () => {
  await renderLink(apiError(422, 'sign_in_expired'));
  expect(await screen.findByRole('button', { name: 'Get a new link' })).toBeOnTheScreen();
});

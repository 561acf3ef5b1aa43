import { appleAuth } from '@invertase/react-native-apple-authentication';
import { appleSignIn } from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    Error: { CANCELED: '1001' },
  },
}));

const RESPONSE = { identityToken: 'jwt', nonce: 'raw', authorizationCode: 'code' };

it('resolves with the token, the raw nonce and the name', async () => {
  const fullName = { givenName: 'Ada', familyName: 'Finch' };
  appleAuth.performRequest.mockResolvedValue({ ...RESPONSE, fullName });
  expect(await appleSignIn.signIn()).toEqual({
    idToken: 'jwt',
    nonce: 'raw',
    authorizationCode: 'code',
    displayName: 'Ada Finch',
  });
});

it('has no name after the first authorization', async () => {
  appleAuth.performRequest.mockResolvedValue({ ...RESPONSE, fullName: { givenName: null } });
  expect(await appleSignIn.signIn()).toMatchObject({ displayName: null });
});

it('resolves with null when the user cancels', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1001' });
  expect(await appleSignIn.signIn()).toBeNull();
});

it('rejects when Apple refuses', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1004' });
  await expect(appleSignIn.signIn()).rejects.toEqual({ code: '1004' });
});

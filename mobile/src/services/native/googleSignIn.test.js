import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const googleSignIn = createGoogleSignIn({ googleWebClientId: 'web', googleIosClientId: 'ios' });

it('resolves with the token and the name', async () => {
  const data = { idToken: 'jwt', user: { name: 'Gus Lind' } };
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data });
  expect(await googleSignIn.signIn()).toEqual({ idToken: 'jwt', displayName: 'Gus Lind' });
});

it('resolves with null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await googleSignIn.signIn()).toBeNull();
});

it('rejects without Play services', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));
  await expect(googleSignIn.signIn()).rejects.toThrow('PLAY_SERVICES_NOT_AVAILABLE');
});

it('is unavailable in a build without client ids', () => {
  expect(createGoogleSignIn({}).isAvailable).toBe(false);
});

import { Button } from '../../src/components';

const BUTTON_VARIANTS = { Apple: 'inverse', Google: 'outline' };

/** Signs in as one fixed person, with a token that the dev server's identity provider accepts. */
export function createFakeIdentityProvider(providerName, { email, displayName }) {
  return {
    isAvailable: true,
    SignInButton: ({ onPress }) => (
      <Button
        label={`Continue with ${providerName}`}
        icon={providerName.toLowerCase()}
        variant={BUTTON_VARIANTS[providerName]}
        onPress={onPress}
      />
    ),
    signIn: async () => ({ idToken: email, nonce: 'fake-nonce', displayName }),
  };
}

/** Signs in as one fixed person, with a token that the dev server's identity provider accepts. */
export function createFakeIdentityProvider({ email, displayName }) {
  return {
    isAvailable: true,
    signIn: async () => ({ idToken: email, nonce: 'fake-nonce', displayName }),
  };
}

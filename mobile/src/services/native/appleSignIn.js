import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import { useTheme } from '../../theme';

function SignInButton({ onPress }) {
  const { isDark, radii, sizes } = useTheme();
  return (
    <AppleButton
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={radii.button}
      style={{ height: sizes.button }}
      onPress={onPress}
    />
  );
}

export const appleSignIn = {
  isAvailable: appleAuth.isSupported,
  SignInButton,

  /** Resolves with the credential for the server, or with null if the user cancels. */
  async signIn() {
    try {
      const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      });
      // Apple sends the name at the first authorization only.
      const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      return { idToken: identityToken, nonce, authorizationCode, displayName: displayName || null };
    } catch (error) {
      if (error.code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  },
};

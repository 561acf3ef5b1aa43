import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { useTheme } from '../../theme';

function SignInButton({ onPress }) {
  const { sizes } = useTheme();
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color="light"
      style={{ width: '100%', height: sizes.button }}
      onPress={onPress}
    />
  );
}

export function createGoogleSignIn({ googleWebClientId, googleIosClientId }) {
  return {
    isAvailable: Boolean(Platform.OS === 'ios' ? googleIosClientId : googleWebClientId),
    SignInButton,

    /** Resolves with the credential for the server, or with null if the user cancels. */
    async signIn() {
      GoogleSignin.configure({
        webClientId: googleWebClientId ?? undefined,
        iosClientId: googleIosClientId ?? undefined,
      });
      await GoogleSignin.hasPlayServices();
      const { type, data } = await GoogleSignin.signIn();
      if (type === 'cancelled') {
        return null;
      }
      // Cutshot has its own session. Ending Google's lets the next user choose another account.
      await GoogleSignin.signOut();
      return { idToken: data.idToken, displayName: data.user.name };
    },
  };
}

import { useDispatch } from 'react-redux';
import { useSignInWithProviderMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Divider, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { signedIn } from '../../../store/sessionSlice';

/** The Apple and Google buttons, for those that this device and build support. */
export function ProviderButtons() {
  const dispatch = useDispatch();
  const toast = useToast();
  const { appleSignIn, googleSignIn } = useServices();
  const [signInWithProvider] = useToastMutation(useSignInWithProviderMutation);

  const availableProviders = [
    { provider: 'apple', name: 'Apple', adapter: appleSignIn },
    { provider: 'google', name: 'Google', adapter: googleSignIn },
  ].filter(({ adapter }) => adapter.isAvailable);

  async function handleSignIn({ provider, name, adapter }) {
    const credential = await adapter.signIn().catch(() => {
      toast.showError(`${name} couldn't sign you in. Try again, or use your email.`);
    });
    if (!credential) {
      return;
    }
    const { data } = await signInWithProvider({ providerSignIn: { provider, ...credential } });
    if (data) {
      dispatch(signedIn(data));
    }
  }

  return (
    <>
      {availableProviders.length > 0 && <Divider label="or" />}
      {availableProviders.map(({ provider, name, adapter }) => (
        <adapter.SignInButton
          key={provider}
          onPress={() => handleSignIn({ provider, name, adapter })}
        />
      ))}
    </>
  );
}

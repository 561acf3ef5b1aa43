import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorMessage, isConnectionError } from '../../../api/errorMessages';
import { useSignInWithLinkMutation } from '../../../api/generatedApi';
import { EmptyState, Screen, Stack } from '../../../components';
import { signedIn } from '../../../store/sessionSlice';

/** Redeems the link from a sign-in email. */
export function SignInLinkScreen({ route, navigation }) {
  const { token } = route.params;
  const dispatch = useDispatch();
  const [signInWithLink, { error }] = useSignInWithLinkMutation();

  const redeemLink = useCallback(async () => {
    const { data } = await signInWithLink({ linkSignIn: { token } });
    if (data) {
      dispatch(signedIn(data));
    }
  }, [token, signInWithLink, dispatch]);

  useEffect(() => {
    redeemLink();
  }, [redeemLink]);

  const recoveryAction = isConnectionError(error)
    ? { label: 'Retry', onPress: redeemLink }
    : { label: 'Get a new link', onPress: () => navigation.popToTop() };

  return (
    <Screen>
      <Stack flex justify="center">
        {error ? (
          <EmptyState
            icon="link-variant-off"
            tone="error"
            title="We couldn't sign you in"
            message={getErrorMessage(error)}
            action={recoveryAction}
          />
        ) : (
          <EmptyState icon="volleyball" title="Signing you in…" />
        )}
      </Stack>
    </Screen>
  );
}

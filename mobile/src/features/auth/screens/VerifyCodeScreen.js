import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorMessage, isConnectionError } from '../../../api/errorMessages';
import { useSendSignInEmailMutation, useSignInWithCodeMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, IconTile, Notice, Screen, Stack, Text } from '../../../components';
import { signedIn } from '../../../store/sessionSlice';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ email, onSent }) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const [sendSignInEmail] = useToastMutation(useSendSignInEmailMutation, {
    successMessage: 'We sent a new code.',
  });

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timeoutId);
  }, [remainingSeconds]);

  async function handlePress() {
    const { error } = await sendSignInEmail({ signInEmailRequest: { email } });
    if (!error) {
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      onSent();
    }
  }

  return (
    <Button
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'}
      variant="text"
      disabled={remainingSeconds > 0}
      onPress={handlePress}
    />
  );
}

export function VerifyCodeScreen({ route }) {
  const { email } = route.params;
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const [signInWithCode, { error, isLoading, reset }] = useSignInWithCodeMutation();

  async function submitCode(completeCode) {
    const result = await signInWithCode({ codeSignIn: { email, code: completeCode } });
    if (result.data) {
      dispatch(signedIn(result.data));
    } else if (!isConnectionError(result.error)) {
      setCode('');
    }
  }

  function handleCodeChange(newCode) {
    if (isLoading || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <Screen offlineMessage="You're offline. Connect to sign in.">
      <IconTile icon="email-fast-outline" size={56} />
      <Stack gap="sm">
        <Text variant="title">Check your email</Text>
        <Text color="textSecondary">
          Tap the link we sent to <Text variant="bodyStrong">{email}</Text>, or type the code here.
          Both work for 10 minutes.
        </Text>
      </Stack>
      <CodeInput value={code} onChange={handleCodeChange} hasError={Boolean(error)} />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Stack gap="xs">
        <Button
          label="Sign in"
          loading={isLoading}
          disabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        <ResendButton email={email} onSent={reset} />
      </Stack>
    </Screen>
  );
}

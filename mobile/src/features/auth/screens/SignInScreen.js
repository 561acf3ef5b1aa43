import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object, string } from 'yup';
import { getErrorMessage } from '../../../api/errorMessages';
import { useSendSignInEmailMutation } from '../../../api/generatedApi';
import {
  Button,
  FormTextField,
  Logo,
  OfflineBanner,
  ScrollContent,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { makeStyles } from '../../../theme';
import { ProviderButtons } from '../components/ProviderButtons';
import { SignInCover } from '../components/SignInCover';

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like you@example.com.';

const signInSchema = object({
  email: string()
    .trim()
    .lowercase()
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});

export function SignInScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [sendSignInEmail, { isLoading }] = useSendSignInEmailMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    const { error } = await sendSignInEmail({ signInEmailRequest: { email } });
    if (error) {
      const message = error.status === 422 ? INVALID_EMAIL_MESSAGE : getErrorMessage(error);
      setError('email', { message });
    } else {
      navigation.navigate('VerifyCode', { email });
    }
  });

  return (
    <Stack flex style={styles.screen}>
      {/* The footer height keeps the submit button above the keyboard too. */}
      <ScrollContent padded={false} gap="sm" footerHeight={56} bounces={false}>
        <SignInCover />
        <OfflineBanner message="You're offline. Connect to sign in." />
        <Stack style={[styles.form, { paddingBottom: insets.bottom }]}>
          <Logo />
          <Text variant="subsection" color="textSecondary" role="none" style={styles.tagline}>
            {'Find a game. Book a court.\nClimb the rankings.'}
          </Text>
          <FormTextField
            control={control}
            name="email"
            label="Email address"
            hideLabel
            placeholder="Email address"
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={isLoading ? undefined : submitEmail}
          />
          <Button
            label="Email me a sign-in link"
            trailingIcon="arrow-right"
            loading={isLoading}
            onPress={submitEmail}
          />
          <ProviderButtons />
          <Touchable
            role="link"
            label="How we handle your data"
            onPress={() => navigation.navigate('Privacy')}
            style={styles.privacyLink}
          >
            <Text variant="caption" color="textTertiary" align="center">
              We never save your location.{' '}
              <Text variant="caption" color="textSecondary" style={styles.underlined}>
                How we handle your data
              </Text>
            </Text>
          </Touchable>
        </Stack>
      </ScrollContent>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, fonts, sizes, spacing }) => ({
  screen: { backgroundColor: colors.page },
  form: { paddingHorizontal: spacing.xxl },
  tagline: { marginBottom: spacing.sm, fontFamily: fonts.regular },
  privacyLink: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));

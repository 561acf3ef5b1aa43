import { getErrorMessage } from '../../../api/errorMessages';
import { Logo, Notice, Screen, Stack } from '../../../components';
import { useCurrentUserRefresh } from '../hooks/useCurrentUserRefresh';

/** Shown while the session is restored, and while its user loads if none is stored. */
export function LaunchScreen() {
  const { error, refetch } = useCurrentUserRefresh();

  return (
    <Screen hideHeader>
      <Stack flex align="center" justify="center">
        <Logo />
      </Stack>
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
    </Screen>
  );
}

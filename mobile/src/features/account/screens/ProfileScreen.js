import { Button, Screen } from '../../../components';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useSignOut } from '../../auth/hooks/useSignOut';

export function ProfileScreen() {
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <Screen large title={user.displayName}>
      <Button label="Sign out" variant="secondary" onPress={signOut} />
    </Screen>
  );
}

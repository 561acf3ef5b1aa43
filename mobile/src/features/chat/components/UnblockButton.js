import { useUnblockUserMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button } from '../../../components';

export function UnblockButton({ user, size }) {
  const [unblockUser] = useToastMutation(useUnblockUserMutation, {
    successMessage: `${user.displayName} is unblocked`,
  });
  return (
    <Button
      variant="secondary"
      size={size}
      label="Unblock"
      accessibilityLabel={`Unblock ${user.displayName}`}
      onPress={() => unblockUser({ userId: user.id })}
    />
  );
}

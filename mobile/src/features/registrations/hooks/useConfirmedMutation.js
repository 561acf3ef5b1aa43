import { useToastMutation } from '../../../api/useToastMutation';
import { useConfirm } from '../../../components';

/** Returns `run(dialog, args)`, which asks first, and resolves true if the mutation succeeded. */
export function useConfirmedMutation(useMutation, successMessage) {
  const confirm = useConfirm();
  const [trigger] = useToastMutation(useMutation, { successMessage });

  return async function runAfterConfirmation(dialog, args) {
    if (!(await confirm({ destructive: true, ...dialog }))) {
      return false;
    }
    const { error } = await trigger(args);
    return !error;
  };
}

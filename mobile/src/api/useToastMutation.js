import { useCallback } from 'react';
import { useToast } from '../components';

/** Wraps a generated mutation hook so that its outcome is shown as a toast. */
export function useToastMutation(useMutation, { successMessage } = {}) {
  const [trigger, mutationState] = useMutation();
  const toast = useToast();

  const triggerWithToast = useCallback(
    async (args) => {
      const result = await trigger(args);
      if (result.error) {
        toast.showError(result.error);
      } else if (successMessage) {
        toast.showSuccess(successMessage);
      }
      return result;
    },
    [trigger, toast, successMessage],
  );

  return [triggerWithToast, mutationState];
}

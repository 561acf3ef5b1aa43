import { useNavigation } from '@react-navigation/native';

import {
  useCancelEventMutation,
  useCompleteEventMutation,
  useDeleteDraftEventMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { useConfirm } from '../../../components';

/** Returns the actions that end an event. Each asks for confirmation first. */
export function useEventLifecycle({ id: eventId, name }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [requestCompletion] = useToastMutation(useCompleteEventMutation, {
    successMessage: 'Event completed',
  });
  const [requestCancellation] = useToastMutation(useCancelEventMutation, {
    successMessage: 'Event cancelled',
  });
  const [requestDeletion] = useToastMutation(useDeleteDraftEventMutation, {
    successMessage: 'Draft deleted',
  });

  async function completeEvent() {
    const isConfirmed = await confirm({
      title: `Complete ${name}?`,
      message: "The results become final and unplayed matches are dropped. You can't undo this.",
      confirmLabel: 'Complete',
    });
    if (isConfirmed) {
      await requestCompletion({ eventId });
    }
  }

  async function cancelEvent() {
    const isConfirmed = await confirm({
      title: `Cancel ${name}?`,
      message:
        "Everyone is told, and fees paid in the app are refunded in full. You can't undo this.",
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      destructive: true,
    });
    if (isConfirmed) {
      await requestCancellation({ eventId });
    }
  }

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: "You can't undo this.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed && !(await requestDeletion({ eventId })).error) {
      navigation.goBack();
    }
  }

  return { completeEvent, cancelEvent, deleteDraft };
}

import { useDispatch } from 'react-redux';
import {
  api,
  useAcceptCoachSessionMutation,
  useCancelCoachSessionMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { useConfirm, useToast } from '../../../components';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { describeCancellationOutcome, getCancelLabel } from '../sessionText';

export function useSessionActions(session) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const isCoach = useCurrentUser().id === session.coach.id;
  const [accept] = useToastMutation(useAcceptCoachSessionMutation, {
    successMessage: 'Session confirmed.',
  });
  const [cancel] = useToastMutation(useCancelCoachSessionMutation);
  const args = { sessionId: session.id };

  async function cancelSession() {
    // The refund depends on the current time and status, so the question uses a fresh copy.
    const { data: currentSession, error } = await dispatch(
      api.endpoints.getCoachSession.initiate(args, { subscribe: false, forceRefetch: true }),
    );
    if (error) {
      toast.showError(error);
      return;
    }
    const label = getCancelLabel(currentSession, isCoach);
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: describeCancellationOutcome(currentSession, isCoach),
      confirmLabel: label,
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) {
      await cancel(args);
    }
  }

  return { acceptSession: () => accept(args), cancelSession };
}

import {
  useCancelRegistrationMutation,
  useLeaveLineupMutation,
  useWithdrawEntryMutation,
} from '../../../api/generatedApi';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { describeRefund } from '../registrationText';
import { useConfirmedMutation } from './useConfirmedMutation';

function getCancellationLabel({ registration, hasStarted }) {
  if (registration.status === 'waitlisted') {
    return 'Leave the waitlist';
  }
  if (registration.status === 'pending_payment') {
    return 'Give up the spot';
  }
  return hasStarted ? 'Withdraw' : 'Cancel registration';
}

function describeConsequence(registration) {
  if (registration.isDrawn) {
    return 'Your remaining matches are forfeited.';
  }
  return registration.status === 'waitlisted'
    ? 'You lose your place in line.'
    : 'Your spot goes to someone else.';
}

/** Returns the `{label, icon, run}` actions by which the viewer can get out of their registration. */
export function useExitActions(event, viewer) {
  const userId = useCurrentUser().id;
  const cancelRegistration = useConfirmedMutation(
    useCancelRegistrationMutation,
    'Entry cancelled.',
  );
  const withdrawEntry = useConfirmedMutation(useWithdrawEntryMutation, 'Entry withdrawn.');
  const leaveLineup = useConfirmedMutation(useLeaveLineupMutation, "You're out of the lineup.");
  const { registration } = viewer;
  const registrationId = registration.id;
  const label = getCancellationLabel(viewer);
  const isTeamPlayer = registration.teamId && registration.players.some(({ id }) => id === userId);

  function cancelOrWithdraw() {
    const dialog = {
      title: `${label}?`,
      message: `${describeRefund(viewer)} ${describeConsequence(registration)}`,
      confirmLabel: `Yes, ${label.toLowerCase()}`,
      cancelLabel: 'Keep my entry',
    };
    if (registration.isDrawn && viewer.hasStarted) {
      return withdrawEntry(dialog, { registrationId });
    }
    const cancellationRequest = { expectedRefundCents: viewer.refundCents };
    return cancelRegistration(dialog, { registrationId, cancellationRequest });
  }

  function leaveTeamLineup() {
    const dialog = {
      title: 'Leave the lineup?',
      message: `${registration.name} stays in ${event.name}, and we'll tell your captain.`,
      confirmLabel: 'Yes, leave',
      cancelLabel: 'Stay',
    };
    return leaveLineup(dialog, { registrationId });
  }

  if (registration.isWithdrawn) {
    return [];
  }
  return [
    isTeamPlayer && { label: 'Leave the lineup', icon: 'exit-run', run: leaveTeamLineup },
    viewer.canManage && { label, icon: 'close-circle-outline', run: cancelOrWithdraw },
  ].filter(Boolean);
}

import {
  useApproveRegistrationMutation,
  useGetDrawQuery,
  useMoveRegistrationToWaitlistMutation,
  useRefundRegistrationMutation,
  useReleaseRegistrationMutation,
  useUpdateAttendanceMutation,
  useWithdrawEntryMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { useToast } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { hasPlayed } from '../../matches/matchState';
import { isPaidInApp } from '../registrationText';
import { useCapacityMutation } from './useCapacityMutation';
import { useConfirmedMutation } from './useConfirmedMutation';

const ACTIVE_STATUSES = ['pending_payment', 'confirmed', 'waitlisted'];

function joinSentences(...sentences) {
  return sentences.filter(Boolean).join(' ');
}

function describeRefund({ paidCents }) {
  return paidCents > 0 && `${formatMoney(paidCents)} goes back to the card that paid.`;
}

function getRemovalLabel(registration, removesEntry) {
  if (registration.paidCents > 0) {
    return `Refund ${formatMoney(registration.paidCents)}${removesEntry ? ' and remove' : ''}`;
  }
  return registration.isOffer ? 'Withdraw the offer' : 'Remove from the event';
}

/** Returns `listActions(registration)`: the action sheet's entries for that registration. */
export function useOrganizerActions({ eventId, isFinished, onReplace }) {
  const toast = useToast();
  const matches = useGetDrawQuery({ eventId }).currentData?.matches ?? [];
  const approveRegistration = useCapacityMutation(useApproveRegistrationMutation);
  const [updateAttendance] = useToastMutation(useUpdateAttendanceMutation);
  const [releaseRegistration] = useToastMutation(useReleaseRegistrationMutation);
  const refundRegistration = useConfirmedMutation(useRefundRegistrationMutation, 'Entry updated.');
  const moveToWaitlist = useConfirmedMutation(
    useMoveRegistrationToWaitlistMutation,
    'Moved to the waitlist.',
  );
  const withdrawEntry = useConfirmedMutation(useWithdrawEntryMutation, 'Entry withdrawn.');

  function buildApproval(registration) {
    async function approve() {
      const result = await approveRegistration((approvalRequest) => ({
        registrationId: registration.id,
        approvalRequest,
      }));
      if (result.error) {
        toast.showError(result.error);
      } else if ('data' in result) {
        toast.showSuccess(`${registration.name} is confirmed.`);
      }
    }
    const description = isPaidInApp(registration)
      ? 'Confirm the spot with no payment in the app'
      : 'Confirm the spot now';
    return { label: 'Approve', description, icon: 'check-decagram-outline', onPress: approve };
  }

  function buildPaymentMark({ id, paymentState }) {
    const isPaidInPerson = paymentState !== 'paid_in_person';
    return {
      label: isPaidInPerson ? 'Mark as paid' : 'Mark as unpaid',
      icon: 'cash',
      onPress: () => updateAttendance({ registrationId: id, attendanceUpdate: { isPaidInPerson } }),
    };
  }

  function buildRelease({ id }) {
    return {
      label: 'Release',
      description: 'Let this entry take the next open spot',
      icon: 'play-circle-outline',
      onPress: () => releaseRegistration({ registrationId: id }),
    };
  }

  function buildWaitlistMove(registration) {
    const dialog = {
      title: `Move ${registration.name} to the waitlist?`,
      message: joinSentences(
        describeRefund(registration),
        'They stay there until you release them.',
      ),
      confirmLabel: 'Move',
    };
    return {
      label: 'Move to the waitlist',
      icon: 'clock-outline',
      onPress: () => moveToWaitlist(dialog, { registrationId: registration.id }),
    };
  }

  function listDrawActions(registration) {
    const dialog = {
      title: `Withdraw ${registration.name}?`,
      message: 'Their remaining matches are forfeited. Nothing is refunded.',
      confirmLabel: 'Withdraw',
    };
    return [
      !hasPlayed(matches, registration.id) && {
        label: 'Replace a no-show',
        icon: 'swap-horizontal',
        onPress: () => onReplace(registration),
      },
      !registration.isWithdrawn && {
        label: 'Withdraw',
        description: 'They forfeit their remaining matches',
        icon: 'flag-outline',
        destructive: true,
        onPress: () => withdrawEntry(dialog, { registrationId: registration.id }),
      },
    ];
  }

  function buildRemoval(registration, removesEntry) {
    const label = getRemovalLabel(registration, removesEntry);
    const dialog = {
      title: `${label}?`,
      message: joinSentences(
        describeRefund(registration),
        removesEntry && `${registration.name} will be out of the event.`,
        removesEntry && registration.isDrawn && 'Their remaining matches are forfeited.',
      ),
      confirmLabel: registration.paidCents > 0 ? 'Refund' : 'Remove',
    };
    return {
      label,
      icon: registration.paidCents > 0 ? 'cash-refund' : 'account-remove-outline',
      destructive: true,
      onPress: () => refundRegistration(dialog, { registrationId: registration.id }),
    };
  }

  return function listActions(registration) {
    const { status, paymentState, isDrawn, isGuest } = registration;
    const isEditable = !isFinished && ACTIVE_STATUSES.includes(status);
    const isConfirmed = status === 'confirmed';
    const isMovable = isEditable && status !== 'waitlisted' && !isDrawn && !isGuest;
    return [
      isEditable && !isConfirmed && buildApproval(registration),
      isEditable && registration.isPromotionPaused && buildRelease(registration),
      isConfirmed &&
        !['not_due', 'paid_in_app'].includes(paymentState) &&
        buildPaymentMark(registration),
      isMovable && buildWaitlistMove(registration),
      ...(isEditable && isDrawn ? listDrawActions(registration) : []),
      (isEditable || registration.paidCents > 0) && buildRemoval(registration, isEditable),
    ].filter(Boolean);
  };
}

import { useCancelBookingMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, Notice, Stack, useConfirm, useToast } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatDateTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

function isPaid({ status, amountCents }) {
  return status === 'confirmed' && amountCents > 0;
}

function describeOutcome(booking) {
  if (!isPaid(booking)) {
    return 'The time opens up for other players.';
  }
  return booking.refundableCents > 0
    ? `You'll get a full refund of ${formatMoney(booking.refundableCents)}.`
    : "It starts in under 48 hours, so you won't get a refund.";
}

function describePolicy({ refundableCents, refundDeadline, court }) {
  return refundableCents > 0
    ? `Full refund if you cancel by ${formatDateTime(refundDeadline, court.timeZone)}.`
    : "It starts in under 48 hours, so cancelling won't refund you.";
}

export function BookingCancellation({ booking, refetchBooking }) {
  const confirm = useConfirm();
  const toast = useToast();
  const isOffline = useIsOffline();
  const [cancelBooking] = useToastMutation(useCancelBookingMutation);
  const isHold = booking.status === 'pending';

  async function confirmCancellation() {
    // The refund deadline may have passed since this screen loaded.
    const { data: currentBooking, error } = await refetchBooking();
    if (error) {
      toast.showError(error);
      return;
    }
    const isConfirmed = await confirm({
      title: isHold ? 'Release this time?' : 'Cancel this booking?',
      message: describeOutcome(currentBooking),
      confirmLabel: isHold ? 'Yes, release' : 'Yes, cancel',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) {
      await cancelBooking({ bookingId: booking.id });
    }
  }

  return (
    <Stack>
      {isPaid(booking) && <Notice icon="cash-refund" message={describePolicy(booking)} />}
      <Button
        label={isHold ? 'Release this time' : 'Cancel booking'}
        variant="danger"
        disabled={isOffline}
        onPress={confirmCancellation}
      />
    </Stack>
  );
}

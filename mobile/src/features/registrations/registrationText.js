import { formatDateTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatOrdinal, pluralize } from '../../utils/text';

/** Takes a registration, or the viewer's response, which has the event's current fee. */
export function isPaidInApp({ feeCents, paymentMode }) {
  return feeCents > 0 && paymentMode === 'in_app';
}

export function formatAvailability({ remainingCapacity, waitlistCount }) {
  if (remainingCapacity > 0) {
    return `${pluralize(remainingCapacity, 'spot')} left`;
  }
  return waitlistCount > 0 ? `Full · ${waitlistCount} waiting` : 'Full';
}

export function formatPlayerNames(players) {
  return players.map((player) => player.displayName).join(', ');
}

export function formatLineupCount(selectedCount, { minimum, maximum }) {
  return minimum === maximum
    ? `${selectedCount} of ${minimum} picked`
    : `${selectedCount} picked, at least ${minimum} needed`;
}

export function describeRefundPolicy({ refundDeadline }, timeZone) {
  return new Date(refundDeadline) > new Date()
    ? `Full refund if you cancel by ${formatDateTime(refundDeadline, timeZone)}.`
    : 'The event is less than 48 hours away, so the fee is not refundable.';
}

/** Returns what leaving the event now means for the money that was paid. */
export function describeRefund({ registration, refundCents }) {
  if (refundCents > 0) {
    return `${formatMoney(refundCents)} goes back to the card that paid.`;
  }
  if (registration.paidCents > 0) {
    return `No refund: the deadline has passed, so the ${formatMoney(registration.paidCents)} fee is kept.`;
  }
  return registration.paymentState === 'paid_in_person'
    ? 'You paid in person, so ask the organizer about a refund.'
    : 'Nothing was charged.';
}

/** Returns the `{label, tone}` of a registration's status. */
export function getStatusBadge(registration) {
  if (registration.status === 'confirmed') {
    return registration.isWithdrawn
      ? { label: 'Withdrawn', tone: 'neutral' }
      : { label: 'Confirmed', tone: 'success' };
  }
  if (registration.status === 'pending_payment') {
    return { label: registration.isOffer ? 'Offered a spot' : 'Awaiting payment', tone: 'warning' };
  }
  if (registration.status === 'waitlisted') {
    const label = registration.isPromotionPaused
      ? 'Waitlist · on hold'
      : `${formatOrdinal(registration.waitlistPosition)} on the waitlist`;
    return { label, tone: 'info' };
  }
  return { label: registration.status === 'refunded' ? 'Refunded' : 'Cancelled', tone: 'neutral' };
}

/** Returns the `{label, tone}` of a registration's payment, or null if nothing is paid or owed. */
export function getPaymentBadge({ status, paymentState, feeCents, paidCents }) {
  const badges = {
    paid_in_app: { label: `Paid ${formatMoney(paidCents)}`, tone: 'neutral' },
    paid_in_person: { label: 'Paid in person', tone: 'neutral' },
    waived: { label: 'Approved unpaid', tone: 'neutral' },
    unpaid: { label: `${formatMoney(feeCents)} unpaid`, tone: 'warning' },
  };
  return status === 'pending_payment' ? null : (badges[paymentState] ?? null);
}

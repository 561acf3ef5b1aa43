import { formatDateTime, moment } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

const STATUS_BADGES = {
  pending_payment: { label: 'Payment due', tone: 'warning' },
  requested: { label: 'Requested', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
};

const CANCELLATION_LABELS = {
  player: 'Cancelled',
  coach: 'Cancelled',
  declined: 'Declined',
  unanswered: 'Expired',
  payment_overdue: 'Expired',
};

export function getStatusBadge({ status, cancellationCause }) {
  return STATUS_BADGES[status] ?? { label: CANCELLATION_LABELS[cancellationCause], tone: 'error' };
}

export function formatSessionKind({ isTrial, startAt, endAt }) {
  return isTrial ? 'Free trial' : `${moment(endAt).diff(startAt, 'minutes')}-minute session`;
}

export function formatPaymentStatus({ paymentStatus, paymentMode }) {
  const isInPerson = paymentMode === 'in_person';
  return {
    not_charged: 'No charge',
    unpaid: isInPerson ? 'Unpaid, due in person' : 'Not paid yet',
    paid: isInPerson ? 'Paid in person' : 'Paid in the app',
    refunded: 'Refunded in full',
  }[paymentStatus];
}

function isPaidInApp({ paymentStatus, paymentMode }) {
  return paymentStatus === 'paid' && paymentMode === 'in_app';
}

function describeCancellation(session, isCoach) {
  const { coach, player } = session;
  const cause = {
    player: `${isCoach ? player.displayName : 'You'} cancelled this session.`,
    coach: `${isCoach ? 'You' : coach.displayName} cancelled this session.`,
    declined: `${isCoach ? 'You' : coach.displayName} declined this request.`,
    unanswered: 'This request wasn’t answered in time.',
    payment_overdue: 'The time was released because it wasn’t paid for.',
  }[session.cancellationCause];
  return isPaidInApp(session) ? `${cause} It was too late for a refund.` : cause;
}

/** Returns the Notice props that explain the session's status, or null if it needs none. */
export function getStatusNotice(session, isCoach) {
  if (session.status === 'requested') {
    const deadline = formatDateTime(session.responseDueAt, session.timeZone);
    const refundText = isPaidInApp(session) ? ' If not, you get a full refund.' : '';
    return {
      icon: 'timer-sand',
      message: isCoach
        ? `Reply by ${deadline}, or the request expires.`
        : `${session.coach.displayName} has until ${deadline} to accept.${refundText}`,
    };
  }
  if (session.status === 'cancelled') {
    return { message: describeCancellation(session, isCoach) };
  }
  if (session.status === 'confirmed' && !isCoach && isPaidInApp(session)) {
    const deadline = formatDateTime(session.refundDeadline, session.timeZone);
    return {
      icon: 'cash-refund',
      message:
        session.refundableCents > 0
          ? `Cancel by ${deadline} for a full refund.`
          : 'It’s too late to cancel for a refund.',
    };
  }
  return null;
}

export function getCancelLabel({ status }, isCoach) {
  if (status === 'requested') {
    return isCoach ? 'Decline request' : 'Withdraw request';
  }
  return status === 'pending_payment' ? 'Release this time' : 'Cancel session';
}

/** Says what cancelling now does to the payment. */
export function describeCancellationOutcome(session, isCoach) {
  const amount = formatMoney(session.amountCents);
  if (isCoach) {
    const refundText = isPaidInApp(session) ? ` and refunded ${amount}` : '';
    return `${session.player.displayName} will be told${refundText}.`;
  }
  if (session.paymentStatus === 'paid' && !isPaidInApp(session)) {
    return `You paid ${amount} in person, so ask your coach about a refund.`;
  }
  if (!isPaidInApp(session)) {
    return session.isTrial ? 'You can book your free trial again.' : 'You haven’t been charged.';
  }
  return session.refundableCents > 0
    ? `You get ${formatMoney(session.refundableCents)} back.`
    : `It starts in under 48 hours, so your ${amount} won’t be refunded.`;
}

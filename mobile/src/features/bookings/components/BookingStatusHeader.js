import { Countdown, IconTile, Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { useCurrentTime } from '../../courts/hooks/useCurrentTime';

function describeCancellation({ status, cancellationCause, amountCents }) {
  if (cancellationCause === 'payment_overdue') {
    return {
      icon: 'timer-sand-complete',
      title: 'Your hold ran out',
      message: "You haven't been charged.",
    };
  }
  return {
    icon: 'calendar-remove-outline',
    title: cancellationCause === 'admin' ? 'Cancelled by the court' : 'Booking cancelled',
    message:
      status === 'refunded'
        ? `${formatMoney(amountCents)} is refunded to your card.`
        : 'This time is no longer yours.',
  };
}

function describeStatus(booking, now) {
  if (booking.status === 'pending') {
    return {
      icon: 'timer-sand',
      tone: 'warning',
      title: 'Almost yours',
      message: 'Pay to keep this time.',
    };
  }
  if (booking.status !== 'confirmed') {
    return { tone: 'neutral', ...describeCancellation(booking) };
  }
  if (Date.parse(booking.endAt) <= now) {
    return {
      icon: 'volleyball',
      tone: 'accent',
      title: 'Played',
      message: 'We hope it was a good one.',
    };
  }
  return {
    icon: 'check-bold',
    tone: 'success',
    title: "You're booked",
    message: "It's on your schedule.",
  };
}

export function BookingStatusHeader({ booking, onHoldExpire }) {
  const { icon, tone, title, message } = describeStatus(booking, useCurrentTime());

  return (
    <Stack align="center" padding="sm">
      <IconTile icon={icon} tone={tone} size={72} rounded />
      <Stack gap="xs">
        <Text variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {booking.paymentDueAt ? (
        <Countdown deadline={booking.paymentDueAt} prefix="Time held" onExpire={onHoldExpire} />
      ) : null}
    </Stack>
  );
}

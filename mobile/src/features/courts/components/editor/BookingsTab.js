import { useState } from 'react';
import { api, useRefundBookingMutation } from '../../../../api/generatedApi';
import { usePagedList } from '../../../../api/usePagedList';
import { useToastMutation } from '../../../../api/useToastMutation';
import {
  Card,
  PagedList,
  SegmentedControl,
  SkeletonList,
  Text,
  useConfirm,
} from '../../../../components';
import { formatMoney } from '../../../../utils/money';
import { formatShortPeriod } from '../../../bookings/bookingText';
import { AdminBookingRow } from './AdminBookingRow';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function BookingsTab({ court }) {
  const confirm = useConfirm();
  const [period, setPeriod] = useState('upcoming');
  const query = usePagedList(api.endpoints.listCourtBookings, {
    courtId: court.id,
    isPast: period === 'past',
  });
  const [refundBooking] = useToastMutation(useRefundBookingMutation, {
    successMessage: 'Booking cancelled.',
  });
  const collectedCents = query.data?.pages[0].collectedCents;

  async function confirmRefund(booking) {
    const isConfirmed = await confirm({
      title: 'Cancel this booking?',
      message: `${formatShortPeriod(booking, court.timeZone)}. The player is told, and refunded in full.`,
      confirmLabel: 'Cancel and refund',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) {
      await refundBooking({ bookingId: booking.id });
    }
  }

  const header = (
    <>
      <Card variant="accent" gap={null}>
        <Text variant="overline" color="onAccent">
          Taken so far, after refunds
        </Text>
        <Text variant="display" color="onAccent">
          {collectedCents === undefined ? '–' : formatMoney(collectedCents)}
        </Text>
      </Card>
      <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
    </>
  );

  return (
    <PagedList
      grouped
      query={query}
      header={header}
      skeleton={<SkeletonList variant="row" />}
      renderItem={({ item }) => (
        <AdminBookingRow
          booking={item}
          timeZone={court.timeZone}
          onPress={() => confirmRefund(item)}
        />
      )}
      empty={{
        icon: 'calendar-blank-outline',
        title: `No ${period} bookings`,
        message: court.isBookable
          ? 'Bookings appear here as players make them.'
          : 'Turn on in-app bookings under Details.',
      }}
    />
  );
}

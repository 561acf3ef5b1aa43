import { Avatar, ListRow } from '../../../../components';
import { formatPrice } from '../../../../utils/money';
import { formatShortPeriod } from '../../../bookings/bookingText';

export function AdminBookingRow({ booking, timeZone, onPress }) {
  const name = booking.user.displayName || 'Deleted player';

  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={booking.user.photoUrl} />}
      title={name}
      subtitle={formatShortPeriod(booking, timeZone)}
      value={booking.status === 'pending' ? 'Unpaid' : formatPrice(booking.amountCents)}
      onPress={onPress}
    />
  );
}

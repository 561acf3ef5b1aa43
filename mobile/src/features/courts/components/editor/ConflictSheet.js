import { BottomSheet, Button, ListGroup, Text } from '../../../../components';
import { formatMoney } from '../../../../utils/money';
import { pluralize } from '../../../../utils/text';
import { AdminBookingRow } from './AdminBookingRow';

export function ConflictSheet({ visible, bookings, timeZone, onClose, onConfirm }) {
  const refundCents = bookings
    .filter(({ status }) => status === 'confirmed')
    .reduce((total, { amountCents }) => total + amountCents, 0);
  const footer = (
    <>
      <Button
        variant="danger"
        label={
          refundCents > 0 ? `Cancel and refund ${formatMoney(refundCents)}` : 'Cancel them and save'
        }
        onPress={onConfirm}
      />
      <Button variant="secondary" label="Keep the bookings" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={`This cancels ${pluralize(bookings.length, 'booking')}`}
      footer={footer}
    >
      <Text color="textSecondary">Each player is told, and refunded in full.</Text>
      <ListGroup>
        {bookings.map((booking) => (
          <AdminBookingRow key={booking.id} booking={booking} timeZone={timeZone} />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

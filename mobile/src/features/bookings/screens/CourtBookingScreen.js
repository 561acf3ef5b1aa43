import { useGetBookingQuery } from '../../../api/generatedApi';
import { Button, PriceBar, QueryState, Screen } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatMoney } from '../../../utils/money';
import { BookingCancellation } from '../components/BookingCancellation';
import { BookingStatusHeader } from '../components/BookingStatusHeader';
import { BookingTicket } from '../components/BookingTicket';

export function CourtBookingScreen({ route, navigation }) {
  const { bookingId } = route.params;
  const isOffline = useIsOffline();
  const query = useGetBookingQuery({ bookingId });
  const booking = query.currentData;

  const priceBar = booking?.status === 'pending' && (
    <PriceBar
      caption="Total"
      price={formatMoney(booking.amountCents)}
      action={{
        label: 'Pay now',
        icon: 'lock-outline',
        disabled: isOffline,
        onPress: () => navigation.navigate('Checkout', { kind: 'court', purchaseId: bookingId }),
      }}
    />
  );

  return (
    <Screen title="Court booking" onRefresh={query.refetch} priceBar={priceBar}>
      <QueryState query={query}>
        {({ court, isCancellable }) => (
          <>
            <BookingStatusHeader booking={booking} onHoldExpire={query.refetch} />
            <BookingTicket
              booking={booking}
              onOpenCourt={() => navigation.navigate('CourtDetail', { courtId: court.id })}
            />
            {isCancellable ? (
              <BookingCancellation booking={booking} refetchBooking={query.refetch} />
            ) : (
              <Button
                label="Book another time"
                disabled={isOffline}
                onPress={() => navigation.navigate('SlotPicker', { courtId: court.id })}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

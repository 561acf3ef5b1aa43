import { useNavigation } from '@react-navigation/native';
import { PriceBar } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatRelativeDay, formatTime } from '../../../utils/dates';
import { formatPrice } from '../../../utils/money';
import { useLiveAvailability } from '../../bookings/hooks/useLiveAvailability';
import { formatSlotUnit } from '../courtText';
import { useCallCourt } from '../hooks/useCallCourt';

function describeAvailability(availability, timeZone) {
  if (!availability) {
    return 'Book in the app';
  }
  if (!availability.nextFreeAt) {
    return 'Fully booked';
  }
  const day = formatRelativeDay(availability.nextFreeAt, timeZone);
  const time = formatTime(availability.nextFreeAt, timeZone);
  return `Next free: ${day === 'Today' ? time : `${day}, ${time}`}`;
}

export function BookingBar({ court }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const availability = useLiveAvailability(court.id).currentData;

  return (
    <PriceBar
      caption={
        isOffline
          ? 'Booking needs a connection'
          : describeAvailability(availability, court.timeZone)
      }
      price={formatPrice(court.pricePerSlotCents)}
      unit={court.pricePerSlotCents > 0 ? formatSlotUnit(court.slotMinutes) : null}
      action={{
        label: 'Book',
        trailingIcon: 'arrow-right',
        disabled: isOffline,
        onPress: () => navigation.navigate('SlotPicker', { courtId: court.id }),
      }}
    />
  );
}

export function CallBar({ phone }) {
  const callCourt = useCallCourt();

  return (
    <PriceBar
      caption="Reserve by phone"
      price={phone}
      action={{
        label: 'Call',
        accessibilityLabel: 'Call to reserve',
        icon: 'phone-outline',
        onPress: () => callCourt(phone),
      }}
    />
  );
}

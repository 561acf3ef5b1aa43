import { SlotGrid } from '../../../components';
import { formatIsoDate, formatTime, toZonedMoment } from '../../../utils/dates';
import { formatPrice } from '../../../utils/money';
import { isSlotSelected } from '../slotSelection';

const LAST_HOUR = 23;

function describeStatus(slot, court) {
  if (slot.status === 'free') {
    return { detail: formatPrice(court.pricePerSlotCents) };
  }
  if (slot.status === 'own') {
    return { detail: 'Yours', icon: 'account-check-outline', unavailable: true };
  }
  if (slot.hasAlert) {
    return { detail: 'Alert on', icon: 'bell-ring', unavailable: true };
  }
  const detail = slot.status === 'taken' ? 'Booked' : 'Closed';
  return { detail, icon: 'bell-plus-outline', unavailable: true };
}

export function CourtSlotGrid({ court, date, slots, selection, onPressSlot }) {
  const timeLabels = slots.map(({ startAt }) => formatTime(startAt, court.timeZone));

  const gridSlots = slots.map((slot, index) => {
    const start = toZonedMoment(slot.startAt, court.timeZone);
    // An hour repeats on the day that daylight saving ends.
    const isRepeated = timeLabels.filter((label) => label === timeLabels[index]).length > 1;
    const isPastMidnight = formatIsoDate(start, court.timeZone) > date;
    return {
      id: slot.startAt,
      label: isRepeated ? start.format('h:mm A z') : timeLabels[index],
      hour: isPastMidnight ? LAST_HOUR : start.hour(),
      selected: slot.status === 'free' && isSlotSelected(selection, slot),
      ...describeStatus(slot, court),
    };
  });

  return (
    <SlotGrid
      slots={gridSlots}
      onPressSlot={({ id }) => onPressSlot(slots.find(({ startAt }) => startAt === id))}
    />
  );
}

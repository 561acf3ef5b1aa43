import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useCreateBookingMutation,
  useListCourtSlotsQuery,
  useUpdateSlotAlertMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { formatTime } from '../../../utils/dates';
import { isSlotSelected, toggleSlot } from '../slotSelection';

function getInitialDate(days, requestedDate) {
  const day =
    days.find(({ date, slotCount }) => date === requestedDate && slotCount > 0) ??
    days.find(({ freeSlotCount }) => freeSlotCount > 0) ??
    days[0];
  return day.date;
}

export function useSlotPicker({ court, days, requestedDate }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { haptics } = useServices();
  const [date, setDate] = useState(() => getInitialDate(days, requestedDate));
  const [requestedSelection, setRequestedSelection] = useState(null);
  const slotsQuery = useListCourtSlotsQuery({ courtId: court.id, date });
  const [createBooking] = useToastMutation(useCreateBookingMutation);
  const [updateSlotAlert] = useToastMutation(useUpdateSlotAlertMutation);

  const selectedSlots = (slotsQuery.currentData ?? []).filter((slot) =>
    isSlotSelected(requestedSelection, slot),
  );
  const isSelectionTaken = selectedSlots.some(({ status }) =>
    ['taken', 'blocked'].includes(status),
  );
  // Derived from the current slots, which no longer include one that has started.
  const selection =
    selectedSlots.length === 0 || isSelectionTaken
      ? null
      : { startAt: selectedSlots[0].startAt, endAt: selectedSlots.at(-1).endAt };

  function changeDate(nextDate) {
    setDate(nextDate);
    setRequestedSelection(null);
  }

  async function toggleAlert({ startAt, hasAlert }) {
    const slotAlertUpdate = { startAt, isEnabled: !hasAlert };
    const { error } = await updateSlotAlert({ courtId: court.id, slotAlertUpdate });
    if (!error) {
      const time = formatTime(startAt, court.timeZone);
      toast.showSuccess(
        hasAlert ? `Alert off for ${time}.` : `We'll tell you if ${time} opens up.`,
      );
    }
  }

  function pressSlot(slot) {
    if (slot.status === 'free') {
      haptics.playTap();
      setRequestedSelection(toggleSlot(selection, slot));
    } else if (slot.status === 'own') {
      navigation.navigate('CourtBooking', { bookingId: slot.ownBookingId });
    } else {
      toggleAlert(slot);
    }
  }

  async function bookSelection() {
    const { data: booking, error } = await createBooking({
      bookingCreate: { courtId: court.id, ...selection },
    });
    if (booking || error.code === 'slot_taken') {
      setRequestedSelection(null);
    }
    if (booking?.status === 'pending') {
      navigation.navigate('Checkout', { kind: 'court', purchaseId: booking.id });
    } else if (booking) {
      navigation.replace('CourtBooking', { bookingId: booking.id });
    }
  }

  const totalCents = selectedSlots.length * court.pricePerSlotCents;
  return {
    date,
    changeDate,
    slotsQuery,
    selection,
    isSelectionTaken,
    totalCents,
    pressSlot,
    bookSelection,
  };
}

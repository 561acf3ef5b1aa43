import { useState } from 'react';
import { useToast } from '../../../components';

/**
 * Runs an admin's change that may conflict with bookings. `sendChange(cancelBookingIds)` returns a
 * mutation result. On a conflict, `sheetProps` lists the bookings, and confirming sends it again.
 */
export function useConflictingChange(onSuccess) {
  const toast = useToast();
  const [conflict, setConflict] = useState({ isPending: false, bookings: [] });

  function dismissConflict() {
    setConflict((current) => ({ ...current, isPending: false }));
  }

  async function submitChange(sendChange, cancelBookingIds = []) {
    const { data, error } = await sendChange(cancelBookingIds);
    if (error?.code === 'booking_conflict') {
      setConflict({ isPending: true, bookings: error.details.bookings, sendChange });
    } else if (error) {
      toast.showError(error);
    } else {
      dismissConflict();
      onSuccess(data);
    }
  }

  const sheetProps = {
    visible: conflict.isPending,
    bookings: conflict.bookings,
    onClose: dismissConflict,
    onConfirm: () =>
      submitChange(
        conflict.sendChange,
        conflict.bookings.map(({ id }) => id),
      ),
  };
  return { submitChange, sheetProps };
}

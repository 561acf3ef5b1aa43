import {
  useCreateEventMutation,
  usePublishEventMutation,
  useUpdateEventMutation,
} from '../../../api/generatedApi';
import { useConfirm } from '../../../components';

function isTimeOrVenueChanged(event, input) {
  const isSameVenue = input.courtId
    ? input.courtId === event.courtId
    : input.venueText === event.venueText && input.cityId === event.cityId;
  return input.startAt !== event.startAt || !isSameVenue;
}

/**
 * Returns `saveEvent(input, {isDraft})`, which creates an event or updates `event`. It resolves
 * the saved event, or null if the organizer backs out, and rejects with an API error.
 */
export function useSaveEvent(event) {
  const confirm = useConfirm();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [publishEvent] = usePublishEventMutation();

  async function confirmChange(input) {
    if (event.reservedCount === 0 || !isTimeOrVenueChanged(event, input)) {
      return true;
    }
    return confirm({
      title: 'Change the time or venue?',
      message:
        "We'll tell everyone who registered. A new date or venue, or a move of over 2 hours, lets them cancel with a full refund.",
      confirmLabel: 'Save and notify',
    });
  }

  return async function saveEvent(input, { isDraft }) {
    if (!event) {
      return createEvent({ eventCreate: { ...input, isDraft } }).unwrap();
    }
    if (!(await confirmChange(input))) {
      return null;
    }
    const savedEvent = await updateEvent({ eventId: event.id, eventInput: input }).unwrap();
    const shouldPublish = savedEvent.status === 'draft' && !isDraft;
    return shouldPublish ? publishEvent({ eventId: event.id }).unwrap() : savedEvent;
  };
}

const LOCKED_FIELD_MESSAGES = {
  type: "The type can't change once the event is published. Duplicate it instead.",
  teamSize: "The team size can't change once someone has registered.",
  division: "The division can't change once scores are in.",
};

export default {
  start_in_past: 'That start time has passed. Pick a later one.',
  unknown_court: "That court isn't in the directory any more. Pick another venue.",
  not_organizer: "Only this event's organizer can do that.",
  event_not_draft: 'This event is already published.',
  event_not_started: "You can complete the event once it's started.",
  event_field_locked: ({ field }) => LOCKED_FIELD_MESSAGES[field],
  capacity_below_reserved: ({ reservedCount }) =>
    `${reservedCount} spots are taken, so you can't go below that.`,
  too_many_announcements: ({ maxCount }) => `You can send ${maxCount} announcements a day.`,
};

export default {
  coach_not_bookable: 'You can’t book this coach right now.',
  coach_slot_not_offered: 'That time isn’t available any more. Pick another.',
  session_not_completed: 'You can write a note once the session has ended.',
  session_not_paid_in_person: 'There’s nothing to collect in person for this session.',
  session_started: 'This session has already started, so it can’t be cancelled.',
  session_status_changed: 'This request was withdrawn or has expired.',
  too_many_session_holds: ({ limit }) =>
    `You have ${limit} unpaid sessions. Pay for one or release it first.`,
  trial_already_used: 'You’ve already had your free trial with this coach.',
  trial_not_offered: 'This coach no longer offers a free trial.',
};

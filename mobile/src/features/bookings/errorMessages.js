export default {
  booking_started: "This booking has already started, so it can't be cancelled.",
  booking_too_long: ({ limit }) => `You can book up to ${limit} hours at a time.`,
  court_not_bookable: "This court isn't taking bookings in the app.",
  off_slot_grid: "This court's times have changed. Pick a time again.",
  outside_hours: 'The court is closed at that time.',
  slot_already_free: 'That time just opened up. Tap it to book.',
  slot_beyond_horizon: ({ limit }) => `You can book up to ${limit} days ahead.`,
  slot_in_past: 'That time has already passed.',
  slot_taken: 'That time was just taken. Pick another.',
  too_many_court_holds: ({ limit }) =>
    `You have ${limit} unpaid bookings. Pay for one or release it first.`,
};

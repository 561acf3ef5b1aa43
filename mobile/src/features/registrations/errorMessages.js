export default {
  registration_closed: 'Registration for this event has closed.',
  already_registered: "You're already registered for this event.",
  team_already_registered: 'That team is already registered for this event.',
  player_already_registered: ({ displayName }) =>
    `${displayName} is already playing in this event with another team.`,
  team_required: 'This event is for teams. Register with a team, or join as a free agent.',
  individual_event: 'Players register on their own for this event.',
  lineup_size_invalid: ({ minimum, maximum }) =>
    `Pick ${minimum === maximum ? 'exactly' : 'at least'} ${minimum} players for the lineup.`,
  lineup_member_invalid: 'Someone in that lineup is no longer on the team. Pick it again.',
  too_many_holds: ({ limit }) =>
    `You already have ${limit} unpaid spots. Pay for one or cancel it first.`,
  not_registration_manager: 'Only a captain can change this entry.',
  registration_state_changed: 'That entry just changed. Check it and try again.',
  registration_drawn: 'That entry is in the draw. Withdraw or replace it instead.',
  refund_amount_changed: "The refund deadline just passed, so we haven't cancelled anything.",
  capacity_exceeded: 'The event is full.',
  registration_limit_reached: ({ limit }) => `An event can have up to ${limit} entries.`,
  not_free_agent: 'That player is no longer looking for a team.',
  guest_list_empty: 'Enter at least one name.',
  guest_list_too_long: ({ limit }) => `Add up to ${limit} names at a time.`,
  guest_name_too_long: ({ namePrefix, limit }) =>
    `The name starting “${namePrefix}” is over ${limit} characters. Put each name on its own line.`,
};

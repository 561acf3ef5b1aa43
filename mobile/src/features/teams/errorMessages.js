export default {
  not_captain: 'Only a captain can do that.',
  share_code_not_found: 'No team has that code. Check it with your captain.',
  team_full: ({ limit }) => `A team can have up to ${limit} players, counting invitations.`,
  username_not_found: 'Nobody has that username. Check the spelling, or send them the share code.',
  member_not_found: "That player isn't on this team anymore.",
  already_member: ({ status }) =>
    status === 'invited' ? "You've already invited them." : "They're already on this team.",
  invitation_blocked: "You can't invite that player.",
  last_captain: 'A team needs a captain. Make someone else a captain first.',
  team_has_registrations: ({ eventName }) =>
    `This team is registered for ${eventName}. Cancel that entry first.`,
};

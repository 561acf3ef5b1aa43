export const NOTIFICATION_CATEGORIES = {
  match_schedule: {
    icon: 'volleyball',
    label: 'Match schedules',
    description: 'Start reminders, courts and when you are up next',
  },
  booking_confirmation: {
    icon: 'calendar-check-outline',
    label: 'Booking confirmations',
    description: 'Entries, courts, coaching and refunds',
  },
  tournament_update: {
    icon: 'trophy-outline',
    label: 'Tournament updates',
    description: 'Draws, results and announcements',
  },
  court_availability: {
    icon: 'map-marker-outline',
    label: 'Court availability',
    description: 'When a booked time you asked about opens up',
  },
  message: {
    icon: 'message-text-outline',
    label: 'Messages',
    description: 'From your coaches and players',
  },
  team: {
    icon: 'account-group-outline',
    label: 'Teams',
    description: 'Invites, lineups and roster changes',
  },
  account: { icon: 'account-circle-outline', label: 'Your account' },
};

/** The wording of each queue. `approve` and `reject` describe its two decisions. */
export const REVIEW_QUEUES = {
  organizers: {
    label: 'Organizers',
    textLabel: 'Plans to run',
    empty: { icon: 'clipboard-check-outline', title: 'No organizer requests' },
    approve: { label: 'Approve', effect: 'They can create events and collect fees.' },
    reject: { label: 'Decline', effect: 'They see your reason and can apply again.' },
  },
  coaches: {
    label: 'Coaches',
    textLabel: 'Certification',
    empty: { icon: 'whistle-outline', title: 'No certifications to check' },
    approve: { label: 'Certify', effect: 'They appear under Coaches and can take bookings.' },
    reject: { label: 'Decline', effect: 'They see your reason and can apply again.' },
  },
  reports: {
    label: 'Reports',
    textLabel: 'Report',
    empty: { icon: 'flag-checkered', title: 'No open reports' },
    approve: {
      label: 'Suspend',
      effect: "The reported person is signed out and can't sign in again. Both are told.",
      isDestructive: true,
    },
    reject: { label: 'Dismiss', effect: 'The person who reported this sees your reason.' },
  },
  corrections: {
    label: 'Courts',
    textLabel: 'Suggested correction',
    empty: { icon: 'map-marker-check-outline', title: 'No suggested corrections' },
    approve: { label: 'Mark fixed', effect: "They're told that you updated the court." },
    reject: { label: 'Dismiss', effect: 'The court stays as it is, and they see your reason.' },
  },
};

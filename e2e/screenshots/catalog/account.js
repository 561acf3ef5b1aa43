export default [
  { name: 'profile', login: 'maya', link: 'profile', states: ['loaded', 'offline', 'small'] },
  { name: 'profile-admin', login: 'alex', link: 'profile', states: ['loaded'] },
  {
    name: 'profile-organizer-request',
    login: 'maya',
    link: 'profile',
    act: (page) => page.getByRole('button', { name: /Become an organizer/ }).click(),
  },
  {
    name: 'profile-editor',
    login: 'maya',
    screen: 'ProfileEditor',
    states: ['loaded', 'offline', 'small'],
  },
  { name: 'privacy', login: 'maya', link: 'privacy', states: ['loaded', 'offline', 'small'] },
  { name: 'delete-account', login: 'maya', screen: 'DeleteAccount' },
  { name: 'delete-account-organizer', login: 'omar', screen: 'DeleteAccount', states: ['loaded'] },
];

export default [
  { name: 'notification-inbox', login: 'maya', link: 'notifications' },
  { name: 'notification-settings', login: 'maya', screen: 'NotificationSettings' },
];

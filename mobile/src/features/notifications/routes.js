import { NotificationListener } from './components/NotificationListener';
import { NotificationInboxScreen } from './screens/NotificationInboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export default {
  screens: [
    { name: 'NotificationInbox', component: NotificationInboxScreen, path: 'notifications' },
    { name: 'NotificationSettings', component: NotificationSettingsScreen },
  ],
  listeners: [NotificationListener],
};

import { ReminderListener } from './components/ReminderListener';
import { ScheduleScreen } from './screens/ScheduleScreen';

export default {
  screens: [{ name: 'Schedule', component: ScheduleScreen, path: 'schedule' }],
  listeners: [ReminderListener],
};

import { RegistrationsScreen } from './screens/RegistrationsScreen';

export default {
  screens: [
    {
      name: 'Registrations',
      component: RegistrationsScreen,
      path: 'events/:eventId/registrations',
    },
  ],
};

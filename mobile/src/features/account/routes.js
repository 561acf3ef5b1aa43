import { ProfileScreen } from './screens/ProfileScreen';

export default {
  tabs: { Profile: ProfileScreen },
};

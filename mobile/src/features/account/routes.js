import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProfileEditorScreen } from './screens/ProfileEditorScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export default {
  tabs: { Profile: ProfileScreen },
  screens: [
    { name: 'ProfileEditor', component: ProfileEditorScreen },
    { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
    { name: 'DeleteAccount', component: DeleteAccountScreen },
  ],
};

import { PrivacyScreen } from '../account/screens/PrivacyScreen';
import { CurrentUserListener } from './components/CurrentUserListener';
import { ProfileSetupScreen } from './screens/ProfileSetupScreen';
import { SignInLinkScreen } from './screens/SignInLinkScreen';
import { SignInScreen } from './screens/SignInScreen';
import { VerifyCodeScreen } from './screens/VerifyCodeScreen';

export const signedOutScreens = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'VerifyCode', component: VerifyCodeScreen },
  { name: 'SignInLink', component: SignInLinkScreen },
  { name: 'Privacy', component: PrivacyScreen },
];

export const profileSetupScreens = [{ name: 'ProfileSetup', component: ProfileSetupScreen }];

export default {
  listeners: [CurrentUserListener],
};

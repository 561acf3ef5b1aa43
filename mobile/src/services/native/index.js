import { appleSignIn } from './appleSignIn';
import { cardProcessor } from './cardProcessor';
import { clipboard } from './clipboard';
import { createCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { deepLinks } from './deepLinks';
import { geolocation } from './geolocation';
import { createGoogleSignIn } from './googleSignIn';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { map } from './map';
import { createNotifications } from './notifications';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createNativeAdapters(config) {
  return {
    appleSignIn,
    cardProcessor,
    clipboard,
    crashReporter: createCrashReporter(),
    datePicker,
    deepLinks,
    geolocation,
    googleSignIn: createGoogleSignIn(config),
    haptics,
    imagePicker,
    keepAwake,
    map,
    notifications: createNotifications(),
    sharing,
    tokenStorage,
  };
}

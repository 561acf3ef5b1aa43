import { createFakeCardProcessor } from './cardProcessor';
import { fakeDatePicker } from './datePicker';
import { createFakeDeepLinks } from './deepLinks';
import { createFakeGeolocation } from './geolocation';
import { createFakeIdentityProvider } from './identityProvider';
import { createFakeMap } from './map';
import { createFakeNotifications } from './notifications';
import {
  createFakeClipboard,
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeSharing,
} from './recorders';
import { fakeTokenStorage } from './tokenStorage';

const SAMPLE_IMAGE = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

/** Returns a stand-in for each adapter in src/services/native. */
export function createFakeAdapters(config) {
  return {
    appleSignIn: createFakeIdentityProvider('Apple', {
      email: 'ada@example.com',
      displayName: 'Ada Finch',
    }),
    cardProcessor: createFakeCardProcessor(config),
    clipboard: createFakeClipboard(),
    crashReporter: createFakeCrashReporter(),
    datePicker: fakeDatePicker,
    deepLinks: createFakeDeepLinks(),
    geolocation: createFakeGeolocation(),
    googleSignIn: createFakeIdentityProvider('Google', {
      email: 'gus@example.com',
      displayName: 'Gus Lind',
    }),
    haptics: createFakeHaptics(),
    imagePicker: { pickImage: async () => SAMPLE_IMAGE },
    keepAwake: createFakeKeepAwake(),
    map: createFakeMap(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    tokenStorage: fakeTokenStorage,
  };
}

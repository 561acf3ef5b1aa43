import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls while the app has no foreground activity, when there is no screen
// to keep on.
export const keepAwake = {
  activate: () => activateKeepAwakeAsync().catch(() => {}),
  deactivate: () => deactivateKeepAwake().catch(() => {}),
};

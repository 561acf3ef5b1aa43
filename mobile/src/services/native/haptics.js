import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects; the feedback is optional.
const ignoreFailure = (effect) => effect.catch(() => {});

export const haptics = {
  playTap: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playSuccess: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playError: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};

import * as Haptics from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

it('plays a light impact for a tap', async () => {
  await haptics.playTap();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

it.each([
  ['playSuccess', 'success'],
  ['playError', 'error'],
])('%s plays the %s pattern', async (method, pattern) => {
  await haptics[method]();
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(pattern);
});

it('resolves on a device without haptics', async () => {
  Haptics.impactAsync.mockRejectedValueOnce(new Error('unavailable'));
  await expect(haptics.playTap()).resolves.toBeUndefined();
});

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('keeps the screen on', async () => {
  await keepAwake.activate();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

it('resolves when Android has no activity to release', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('no current activity'));
  await expect(keepAwake.deactivate()).resolves.toBeUndefined();
});

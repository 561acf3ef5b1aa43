import { Linking, Share } from 'react-native';
import { sharing } from './sharing';

it('shares the link inside the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareText({ message: 'Join us', url: 'https://example.com/join/K7' });
  expect(Share.share).toHaveBeenCalledWith({ message: 'Join us\nhttps://example.com/join/K7' });
});

it('resolves when the user dismisses the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(sharing.shareText({ message: 'Hi' })).resolves.toEqual({
    action: 'dismissedAction',
  });
});

it('resolves with true when a URL opens', async () => {
  Linking.openURL.mockResolvedValue();
  expect(await sharing.openUrl('tel:9195550100')).toBe(true);
});

it('resolves with false when no app opens a URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('no handler'));
  expect(await sharing.openUrl('tel:9195550100')).toBe(false);
});

import { Linking } from 'react-native';
import { deepLinks } from './deepLinks';

it('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('cutshot://teams');
  expect(await deepLinks.getInitialUrl()).toBe('cutshot://teams');
});

it('passes a later URL to the listener', () => {
  const listener = jest.fn();
  Linking.addEventListener.mockImplementation((type, handler) => handler({ url: 'cutshot://a' }));
  deepLinks.subscribe(listener);
  expect(listener).toHaveBeenCalledWith('cutshot://a');
});

it('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });
  deepLinks.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalled();
});

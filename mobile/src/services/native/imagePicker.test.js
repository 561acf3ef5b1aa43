import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

it('resolves with a file for FormData', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.png', fileName: 'a.png', type: 'image/png' }],
  });
  expect(await imagePicker.pickImage()).toEqual({
    uri: 'file:///a.png',
    name: 'a.png',
    type: 'image/png',
  });
});

it('resolves with null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await imagePicker.pickImage()).toBeNull();
});

it('rejects when access to photos is refused', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await expect(imagePicker.pickImage()).rejects.toThrow('errorCode=permission');
});

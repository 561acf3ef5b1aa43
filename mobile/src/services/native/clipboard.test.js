import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

it('copies the text', () => {
  clipboard.copyText('K7M-Q4X');
  expect(Clipboard.setString).toHaveBeenCalledWith('K7M-Q4X');
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/renderScreen';
import { Button } from './Button';

describe('Button', () => {
  it('ignores a second press while the first is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderWithProviders(<Button label="Pay" onPress={onPress} />);

    fireEvent.press(screen.getByLabelText('Pay'));
    fireEvent.press(screen.getByLabelText('Pay'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is enabled again once the promise settles', async () => {
    await renderWithProviders(<Button label="Pay" onPress={() => Promise.resolve()} />);

    await act(async () => fireEvent.press(screen.getByLabelText('Pay')));

    expect(screen.getByLabelText('Pay')).toBeEnabled();
  });
});

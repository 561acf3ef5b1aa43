import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../tests/renderScreen';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const PICKED_DATE = new Date('2027-03-13T14:00:00Z');

async function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithProviders(<datePicker.Picker mode="date" value={new Date(0)} {...handlers} />);
  return { ...handlers, picker: screen.UNSAFE_getByType('DateTimePicker') };
}

it('confirms the selected date on iOS when Done is pressed', async () => {
  const { picker, onConfirm } = await renderPicker('ios');
  fireEvent(picker, 'valueChange', {}, PICKED_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

it('confirms the date chosen in the Android dialog', async () => {
  const { picker, onConfirm } = await renderPicker('android');
  fireEvent(picker, 'valueChange', {}, PICKED_DATE);
  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

it('cancels when the Android dialog is dismissed', async () => {
  const { picker, onCancel } = await renderPicker('android');
  fireEvent(picker, 'dismiss');
  expect(onCancel).toHaveBeenCalled();
});

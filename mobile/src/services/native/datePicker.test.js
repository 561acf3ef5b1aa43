import { fireEvent, render, screen } from '@testing-library/react-native';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(handlers) {
  render(<datePicker.Picker mode="date" value={new Date(0)} {...handlers} />);
  return screen.root;
}

it('reports the chosen date', () => {
  const onChange = jest.fn();
  const date = new Date('2027-03-13T14:00:00Z');
  fireEvent(renderPicker({ onChange }), 'valueChange', {}, date);
  expect(onChange).toHaveBeenCalledWith(date);
});

it('reports a dismissed dialog', () => {
  const onDismiss = jest.fn();
  renderPicker({ onDismiss }).props.onDismiss();
  expect(onDismiss).toHaveBeenCalled();
});

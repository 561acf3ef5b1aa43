import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Stack } from '../../components';

/** iOS draws the picker in place, and reports every turn of its wheels. */
function InlinePicker({ mode, value, minimumDate, maximumDate, isDark, label, onConfirm }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Stack gap="sm">
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={isDark ? 'dark' : 'light'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" variant="secondary" onPress={() => onConfirm(selectedDate)} />
    </Stack>
  );
}

/** Android opens a system dialog on mount, and again whenever one of these props changes. */
function DialogPicker(props) {
  const [{ mode, value, minimumDate, maximumDate, handleValueChange, onCancel }] = useState({
    ...props,
    handleValueChange: (event, date) => props.onConfirm(date),
  });
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={handleValueChange}
      onDismiss={onCancel}
    />
  );
}

function Picker(props) {
  return Platform.OS === 'ios' ? <InlinePicker {...props} /> : <DialogPicker {...props} />;
}

export const datePicker = { Picker };

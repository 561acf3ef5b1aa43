import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

function Picker({ mode, value, minimumDate, maximumDate, isDark, onChange, onDismiss }) {
  // Android reopens its dialog whenever a handler changes, so the first ones are kept.
  const [handlers] = useState({ onValueChange: (event, date) => onChange(date), onDismiss });
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      {...handlers}
    />
  );
}

/** iOS draws the picker in place and reports each change. Android opens a dialog on mount. */
export const datePicker = { Picker, isInline: Platform.OS === 'ios' };

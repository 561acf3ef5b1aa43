import { useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { moment } from '../../utils/dates';
import { BottomSheet } from '../overlays/BottomSheet';
import { PickerField } from './PickerField';

const MODES = {
  date: {
    valueFormat: 'YYYY-MM-DD',
    displayFormat: 'ddd, MMM D, YYYY',
    icon: 'calendar-blank-outline',
  },
  time: { valueFormat: 'HH:mm', displayFormat: 'h:mm A', icon: 'clock-outline' },
};

function toOptionalDate(value) {
  return value ? moment(value).toDate() : undefined;
}

function DateTimeField({ mode, label, value, onChange, minimumDate, maximumDate, ...fieldProps }) {
  const { Picker } = useServices().datePicker;
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { valueFormat, displayFormat, icon } = MODES[mode];
  const selectedMoment = value ? moment(value, valueFormat) : null;

  function closePicker() {
    setIsOpen(false);
  }

  function confirmDate(date) {
    closePicker();
    onChange(moment(date).format(valueFormat));
  }

  const picker = (
    <Picker
      mode={mode}
      label={label}
      value={(selectedMoment ?? moment(minimumDate).startOf('hour')).toDate()}
      minimumDate={toOptionalDate(minimumDate)}
      maximumDate={toOptionalDate(maximumDate)}
      isDark={isDark}
      onConfirm={confirmDate}
      onCancel={closePicker}
    />
  );

  // Android's picker is a system dialog; elsewhere it is a view that needs a sheet around it.
  return (
    <>
      <PickerField
        label={label}
        valueLabel={selectedMoment?.format(displayFormat)}
        icon={icon}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {Platform.OS === 'android' ? (
        isOpen && picker
      ) : (
        <BottomSheet visible={isOpen} onClose={closePicker} title={label}>
          {picker}
        </BottomSheet>
      )}
    </>
  );
}

export function DateField(props) {
  return <DateTimeField mode="date" {...props} />;
}

export function TimeField(props) {
  return <DateTimeField mode="time" {...props} />;
}

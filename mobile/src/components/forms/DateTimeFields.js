import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { moment } from '../../utils/dates';
import { Button } from '../controls/Button';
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
  const { Picker, isInline } = useServices().datePicker;
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(null);
  const { valueFormat, displayFormat, icon } = MODES[mode];
  const selectedMoment = value ? moment(value, valueFormat) : null;

  function openPicker() {
    setDraftDate((selectedMoment ?? moment(minimumDate).startOf('hour')).toDate());
    setIsOpen(true);
  }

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
      value={draftDate}
      minimumDate={toOptionalDate(minimumDate)}
      maximumDate={toOptionalDate(maximumDate)}
      isDark={isDark}
      onChange={isInline ? setDraftDate : confirmDate}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <PickerField
        label={label}
        valueLabel={selectedMoment?.format(displayFormat)}
        icon={icon}
        onPress={openPicker}
        {...fieldProps}
      />
      {isInline ? (
        <BottomSheet
          visible={isOpen}
          onClose={closePicker}
          title={label}
          footer={<Button label="Done" onPress={() => confirmDate(draftDate)} />}
        >
          {picker}
        </BottomSheet>
      ) : (
        isOpen && picker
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

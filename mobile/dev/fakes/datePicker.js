import { useState } from 'react';
import { Button, Stack, TextField } from '../../src/components';
import { moment } from '../../src/utils/dates';

const FIELDS_BY_MODE = {
  date: { label: 'Date value', format: 'YYYY-MM-DD' },
  time: { label: 'Time value', format: 'HH:mm' },
};

function Picker({ mode, value, onConfirm, onCancel }) {
  const { label, format } = FIELDS_BY_MODE[mode];
  const [text, setText] = useState(moment(value).format(format));

  function handleDone() {
    const date = moment(text, format, true);
    if (date.isValid()) {
      onConfirm(date.toDate());
    } else {
      onCancel();
    }
  }

  return (
    <Stack gap="sm">
      <TextField label={label} hint={format} value={text} onChangeText={setText} />
      <Button label="Done" variant="secondary" onPress={handleDone} />
    </Stack>
  );
}

export const fakeDatePicker = { Picker };

import { useState } from 'react';
import { TextField } from '../../src/components';
import { moment } from '../../src/utils/dates';

const FIELDS_BY_MODE = {
  date: { label: 'Date value', format: 'YYYY-MM-DD' },
  time: { label: 'Time value', format: 'HH:mm' },
};

function Picker({ mode, value, onChange }) {
  const { label, format } = FIELDS_BY_MODE[mode];
  const [text, setText] = useState(moment(value).format(format));

  function handleChangeText(newText) {
    setText(newText);
    const date = moment(newText, format, true);
    if (date.isValid()) {
      onChange(date.toDate());
    }
  }

  return <TextField label={label} hint={format} value={text} onChangeText={handleChangeText} />;
}

export const fakeDatePicker = { Picker, isInline: true };

import { useState } from 'react';
import { BottomSheet, Button, ChipGroup, Row, SelectField } from '../../../components';
import {
  addWindows,
  buildEndOptions,
  buildStartOptions,
  findWindowLimitError,
  WEEKDAY_NAMES,
} from '../weeklyWindows';

const DAY_OPTIONS = WEEKDAY_NAMES.map((name, value) => ({ value, label: name.slice(0, 3) }));

/** Edits `draft`, `{weekdays, startMinute, endMinute}`, and adds it to `windows`. */
export function WindowSheet({ visible, draft, windows, onChangeDraft, onChangeWindows, onClose }) {
  const [error, setError] = useState(null);

  function updateDraft(changes) {
    setError(null);
    onChangeDraft({ ...draft, ...changes });
  }

  function changeStart(startMinute) {
    const isEndValid = startMinute < draft.endMinute;
    const endMinute = isEndValid ? draft.endMinute : buildEndOptions(startMinute)[0].value;
    updateDraft({ startMinute, endMinute });
  }

  function handleAdd() {
    const nextWindows = addWindows(windows, draft);
    const message =
      draft.weekdays.length === 0 ? 'Pick at least one day.' : findWindowLimitError(nextWindows);
    setError(message);
    if (!message) {
      onChangeWindows(nextWindows);
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Add hours"
      footer={<Button label="Add these hours" onPress={handleAdd} />}
    >
      <ChipGroup
        label="Days"
        multiple
        options={DAY_OPTIONS}
        value={draft.weekdays}
        error={error}
        onChange={(weekdays) => updateDraft({ weekdays })}
      />
      <Row align="flex-start">
        <SelectField
          label="From"
          flex
          options={buildStartOptions()}
          value={draft.startMinute}
          onChange={changeStart}
        />
        <SelectField
          label="Until"
          flex
          options={buildEndOptions(draft.startMinute)}
          value={draft.endMinute}
          onChange={(endMinute) => updateDraft({ endMinute })}
        />
      </Row>
    </BottomSheet>
  );
}

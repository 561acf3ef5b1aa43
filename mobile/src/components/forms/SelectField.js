import { useState } from 'react';

import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { BottomSheet } from '../overlays/BottomSheet';
import { PickerField } from './PickerField';

export function SelectField({ label, options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <BottomSheet visible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              selected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

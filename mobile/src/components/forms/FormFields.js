import { useController } from 'react-hook-form';

import { ChipGroup } from './ChipGroup';
import { DateField, TimeField } from './DateTimeFields';
import { SelectField } from './SelectField';
import { Stepper } from './Stepper';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

export function FormTextField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormMoneyField(props) {
  return <FormTextField prefix="$" inputMode="decimal" placeholder="0.00" {...props} />;
}

/** Binds a component with `value`, `onChange` and `error` props to react-hook-form. */
function createFormField(Field) {
  return function FormField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });

    return (
      <Field
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        {...props}
      />
    );
  };
}

export const FormChipGroup = createFormField(ChipGroup);
export const FormDateField = createFormField(DateField);
export const FormSelectField = createFormField(SelectField);
export const FormStepper = createFormField(Stepper);
export const FormSwitchRow = createFormField(SwitchRow);
export const FormTimeField = createFormField(TimeField);

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { getErrorMessage } from '../../../api/errorMessages';

/**
 * A form of one text field. `save(text)` resolves with a mutation result; its error is shown
 * under the field. Spread `fieldProps` on a FormTextField.
 */
export function useSingleFieldForm({ schema, initialText = '', save, onSaved }) {
  const form = useForm({
    resolver: yupResolver(object({ text: schema })),
    values: { text: initialText },
  });

  const submit = form.handleSubmit(async ({ text }) => {
    const { data, error } = await save(text);
    if (error) {
      form.setError('text', { message: getErrorMessage(error) });
    } else {
      onSaved(data);
    }
  });

  return {
    form,
    submit,
    isSubmitting: form.formState.isSubmitting,
    fieldProps: {
      control: form.control,
      name: 'text',
      returnKeyType: 'done',
      onSubmitEditing: submit,
    },
  };
}

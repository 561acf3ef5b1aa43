import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useCreateCourtMutation, useUpdateCourtMutation } from '../../../api/generatedApi';
import { useToast, useUnsavedChangesGuard } from '../../../components';
import { courtSchema, toCourtInput, toFormValues } from '../courtForm';
import { useConflictingChange } from './useConflictingChange';

/** Edits `court`, or adds a court if it is undefined. */
export function useCourtForm(court) {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm({ defaultValues: toFormValues(court), resolver: yupResolver(courtSchema) });
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);
  const [createCourt] = useCreateCourtMutation();
  const [updateCourt] = useUpdateCourtMutation();

  const { submitChange, sheetProps } = useConflictingChange((savedCourt) => {
    if (court) {
      form.reset(toFormValues(savedCourt));
      toast.showSuccess('Court saved.');
    } else {
      allowLeave();
      toast.showSuccess('Court added. Now add its photos.');
      navigation.replace('CourtEditor', { courtId: savedCourt.id, tab: 'photos' });
    }
  });

  function saveValues(values) {
    const courtInput = toCourtInput(values);
    return submitChange((cancelBookingIds) =>
      court
        ? updateCourt({ courtId: court.id, courtUpdate: { ...courtInput, cancelBookingIds } })
        : createCourt({ courtInput }),
    );
  }

  function showFirstError(errors) {
    toast.showError(Object.values(errors)[0].message);
  }

  return { form, saveCourt: () => form.handleSubmit(saveValues, showFirstError)(), sheetProps };
}

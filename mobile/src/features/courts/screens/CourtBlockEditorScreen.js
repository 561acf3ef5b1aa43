import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useCreateCourtBlockMutation } from '../../../api/generatedApi';
import {
  Button,
  FormDateField,
  FormTextField,
  FormTimeField,
  Notice,
  Screen,
  useToast,
  useUnsavedChangesGuard,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatIsoDate, moment } from '../../../utils/dates';
import { ConflictSheet } from '../components/editor/ConflictSheet';
import { useConflictingChange } from '../hooks/useConflictingChange';

const blockSchema = yup.object({
  endTime: yup
    .string()
    .test(
      'order',
      'The end has to be after the start.',
      (endTime, { parent }) =>
        `${parent.endDate} ${endTime}` > `${parent.startDate} ${parent.startTime}`,
    ),
});

export function CourtBlockEditorScreen({ route, navigation }) {
  const { courtId, timeZone } = route.params;
  const toast = useToast();
  const isOffline = useIsOffline();
  const today = formatIsoDate(Date.now(), timeZone);
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    defaultValues: {
      startDate: today,
      startTime: '08:00',
      endDate: today,
      endTime: '22:00',
      reason: '',
    },
    resolver: yupResolver(blockSchema),
  });
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);
  const [createBlock] = useCreateCourtBlockMutation();
  const { submitChange, sheetProps } = useConflictingChange(() => {
    toast.showSuccess('Time blocked.');
    allowLeave();
    navigation.goBack();
  });

  function changeStartDate(startDate) {
    setValue('startDate', startDate, { shouldDirty: true });
    if (getValues('endDate') < startDate) {
      setValue('endDate', startDate);
    }
  }

  function saveBlock({ startDate, startTime, endDate, endTime, reason }) {
    const startAt = moment.tz(`${startDate} ${startTime}`, timeZone).toISOString();
    const endAt = moment.tz(`${endDate} ${endTime}`, timeZone).toISOString();
    return submitChange((cancelBookingIds) =>
      createBlock({ courtId, courtBlockCreate: { startAt, endAt, reason, cancelBookingIds } }),
    );
  }

  return (
    <Screen
      title="Block out time"
      offlineMessage="You're offline. Changes need a connection."
      footer={
        <Button
          label="Block this time"
          disabled={isOffline}
          onPress={() => handleSubmit(saveBlock)()}
        />
      }
    >
      <Notice
        icon="calendar-lock-outline"
        message="Nobody can book blocked time. Times are local to the court."
      />
      <FormDateField
        control={control}
        name="startDate"
        label="Start date"
        minimumDate={today}
        onChange={changeStartDate}
      />
      <FormTimeField control={control} name="startTime" label="Start time" />
      <FormDateField control={control} name="endDate" label="End date" minimumDate={today} />
      <FormTimeField control={control} name="endTime" label="End time" />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="Only admins see this."
        maxLength={200}
      />
      <ConflictSheet {...sheetProps} timeZone={timeZone} />
    </Screen>
  );
}

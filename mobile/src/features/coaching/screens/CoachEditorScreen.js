import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  useGetCoachHubQuery,
  useGetPaymentAvailabilityQuery,
  useSaveCoachProfileMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import {
  Button,
  QueryState,
  Screen,
  useConfirm,
  useToast,
  useUnsavedChangesGuard,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { buildCoachUpdate, buildFormValues, coachSchema } from '../coachForm';
import { CoachFields } from '../components/CoachFields';

const TITLE = 'Coach profile';
const REVERIFICATION_QUESTION = {
  title: 'Change your certification?',
  message:
    'Players can’t find or book you until an admin has verified it. Booked sessions go ahead.',
  confirmLabel: 'Send for review',
};

function CoachEditor({ profile, canPayInApp, navigation }) {
  const confirm = useConfirm();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { homeCity } = useCurrentUser();
  const [saveProfile] = useToastMutation(useSaveCoachProfileMutation);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(coachSchema),
    defaultValues: buildFormValues(profile, homeCity),
  });
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);
  const isCertified = profile?.isCertified ?? false;

  async function saveValues(values) {
    const needsReverification = isCertified && values.certification !== profile.certification;
    if (needsReverification && !(await confirm(REVERIFICATION_QUESTION))) {
      return;
    }
    const { error } = await saveProfile({ coachUpdate: buildCoachUpdate(values, canPayInApp) });
    if (!error) {
      toast.showSuccess(
        isCertified && !needsReverification ? 'Profile saved.' : 'Sent for review.',
      );
      allowLeave();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={TITLE}
      offlineMessage="You’re offline. Connect to save changes."
      footer={
        <Button
          label={isCertified ? 'Save' : 'Send for review'}
          disabled={isOffline}
          onPress={handleSubmit(saveValues, () => toast.showError('Check the fields in red.'))}
        />
      }
    >
      <CoachFields control={control} canPayInApp={canPayInApp} />
    </Screen>
  );
}

export function CoachEditorScreen({ navigation }) {
  const hubQuery = useGetCoachHubQuery();
  const paymentQuery = useGetPaymentAvailabilityQuery();
  const hub = hubQuery.currentData;

  if (hub && paymentQuery.currentData) {
    const canPayInApp = paymentQuery.currentData.isAvailable;
    return <CoachEditor profile={hub.profile} canPayInApp={canPayInApp} navigation={navigation} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryState query={hub ? paymentQuery : hubQuery} />
    </Screen>
  );
}

import { useController, useForm } from 'react-hook-form';
import { useGetCoachHubQuery, useSaveCoachAvailabilityMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import {
  Button,
  Notice,
  QueryState,
  Screen,
  SectionHeader,
  useUnsavedChangesGuard,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatIsoDate } from '../../../utils/dates';
import { BlockedDatesEditor } from '../components/BlockedDatesEditor';
import { WeeklyHoursEditor } from '../components/WeeklyHoursEditor';

const TITLE = 'Availability';

function AvailabilityEditor({ profile, navigation }) {
  const isOffline = useIsOffline();
  const today = formatIsoDate(new Date(), profile.timeZone);
  const [saveAvailability] = useToastMutation(useSaveCoachAvailabilityMutation, {
    successMessage: 'Availability saved.',
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      windows: profile.availability.windows,
      blockedDates: profile.availability.blockedDates.filter((date) => date >= today),
    },
  });
  const windows = useController({ control, name: 'windows' }).field;
  const blockedDates = useController({ control, name: 'blockedDates' }).field;
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);

  const handleSave = handleSubmit(async (coachAvailability) => {
    const { error } = await saveAvailability({ coachAvailability });
    if (!error) {
      allowLeave();
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={TITLE}
      offlineMessage="You’re offline. Connect to save changes."
      footer={<Button label="Save" disabled={isOffline} onPress={handleSave} />}
    >
      <SectionHeader title="Weekly hours" detail={`${profile.city.name} time`} />
      <WeeklyHoursEditor windows={windows.value} onChange={windows.onChange} />
      <SectionHeader title="Days off" />
      <BlockedDatesEditor
        dates={blockedDates.value}
        minimumDate={today}
        onChange={blockedDates.onChange}
      />
      <Notice message="Players can book up to 30 days ahead. Changes here don’t cancel sessions that are already booked." />
    </Screen>
  );
}

export function AvailabilityScreen({ navigation }) {
  const query = useGetCoachHubQuery();
  const profile = query.currentData?.profile;

  if (profile) {
    return <AvailabilityEditor profile={profile} navigation={navigation} />;
  }
  const noProfile = {
    icon: 'whistle-outline',
    title: 'Create your coach profile first',
    action: { label: 'Start your application', onPress: () => navigation.replace('CoachEditor') },
  };
  return (
    <Screen title={TITLE}>
      <QueryState query={query} isEmpty={() => !profile} empty={noProfile} />
    </Screen>
  );
}

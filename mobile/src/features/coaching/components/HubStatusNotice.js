import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';

/** Says what keeps players from booking the coach, if anything does. */
export function HubStatusNotice({ profile }) {
  const navigation = useNavigation();
  const request = useCurrentUser().roleRequests.find(({ role }) => role === 'coach');

  if (!profile.isCertified && request?.status === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        title="Certification in review"
        message="Players can find you once an admin has verified it. You can set your hours now."
      />
    );
  }
  if (!profile.isCertified) {
    return (
      <Notice
        tone="error"
        title="Certification not verified"
        message={request?.decisionReason ?? 'Send it again for review.'}
        action={{ label: 'Apply again', onPress: () => navigation.navigate('CoachEditor') }}
      />
    );
  }
  if (profile.availability.windows.length === 0) {
    return (
      <Notice
        tone="warning"
        icon="calendar-clock-outline"
        message="Players can’t book you until you add your hours."
        action={{ label: 'Add hours', onPress: () => navigation.navigate('Availability') }}
      />
    );
  }
  return null;
}

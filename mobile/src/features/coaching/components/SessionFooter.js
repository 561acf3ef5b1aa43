import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatMoney } from '../../../utils/money';
import { useSessionActions } from '../hooks/useSessionActions';
import { getCancelLabel } from '../sessionText';
import { RequestButtons } from './RequestButtons';

/** Returns `{label, route}` of the step that follows from the session's status, or null. */
function getNextStep(session, isCoach) {
  const { id, status, coach, player } = session;
  if (status === 'pending_payment') {
    const route = ['Checkout', { kind: 'coaching', purchaseId: id }];
    return { label: `Pay ${formatMoney(session.amountCents)}`, route };
  }
  if (isCoach && status === 'completed' && player.username) {
    const label = session.note ? 'Edit note' : 'Write a progress note';
    return { label, route: ['NoteEditor', { sessionId: id }] };
  }
  if (!isCoach && ['completed', 'cancelled'].includes(status) && coach.username) {
    return { label: 'Book another time', route: ['CoachSlotPicker', { coachId: coach.id }] };
  }
  return null;
}

export function SessionFooter({ session, isCoach }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { cancelSession } = useSessionActions(session);
  const nextStep = getNextStep(session, isCoach);

  if (isCoach && session.status === 'requested') {
    return <RequestButtons session={session} />;
  }
  return (
    <>
      {nextStep ? (
        <Button
          label={nextStep.label}
          disabled={isOffline}
          onPress={() => navigation.navigate(...nextStep.route)}
        />
      ) : null}
      {session.isCancellable && (
        <Button
          label={getCancelLabel(session, isCoach)}
          variant="secondary"
          disabled={isOffline}
          onPress={cancelSession}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';

import { usePublishEventMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, Card, Text } from '../../../components';
import { isEventActive } from '../../events/eventState';
import { isUnfinished } from '../../matches/matchState';
import { useEventLifecycle } from '../hooks/useEventLifecycle';

/** Returns `{message, label, onPress}` for what the organizer does next, or null for nothing. */
function useNextStep(event, draw) {
  const eventId = event.id;
  const navigation = useNavigation();
  const { completeEvent } = useEventLifecycle(event);
  const [publishEvent] = useToastMutation(usePublishEventMutation, {
    successMessage: 'Published. Registration is open.',
  });
  const openScreen = (screenName) => () => navigation.navigate(screenName, { eventId });

  if (event.status === 'draft') {
    const message = 'Only you can see this draft.';
    return { message, label: 'Publish event', onPress: () => publishEvent({ eventId }) };
  }
  if (!isEventActive(event) || !draw) {
    return null;
  }
  if (event.type === 'pickup') {
    const message = 'Matches that you record count toward ratings.';
    const step = { message, label: 'Record a match', onPress: openScreen('PickupMatch') };
    return event.status === 'in_progress' ? step : null;
  }
  if (!draw.isPublished) {
    const message = 'When the entries are in, seed them. Publishing the draw closes registration.';
    return { message, label: 'Make the draw', onPress: openScreen('DrawPreview') };
  }
  if (draw.playoffStatus === 'ready') {
    const message = 'The standings are final. Check the seeds, then start the playoff.';
    return { message, label: 'Review playoff seeding', onPress: openScreen('DrawPreview') };
  }
  if (!draw.matches.some(isUnfinished)) {
    const message = 'Every match is in. The event completes by itself in a day.';
    return { message, label: 'Complete event', onPress: completeEvent };
  }
  return null;
}

export function NextStepCard({ event, draw }) {
  const nextStep = useNextStep(event, draw);

  if (!nextStep) {
    return null;
  }
  return (
    <Card variant="outlined">
      <Text variant="overline" color="accentText">
        Next step
      </Text>
      <Text color="textSecondary">{nextStep.message}</Text>
      <Button label={nextStep.label} onPress={nextStep.onPress} />
    </Card>
  );
}

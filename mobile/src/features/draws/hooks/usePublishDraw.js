import { usePublishDrawMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { useConfirm } from '../../../components';

function buildQuestion(isRedraw, openHolds) {
  if (openHolds.length > 0) {
    const names = openHolds.map((hold) => hold.name).join(', ');
    return {
      title: 'Publish without them?',
      message: `Not paid yet: ${names}. Publishing returns them to the waitlist and closes registration.`,
      confirmLabel: 'Publish',
      cancelLabel: 'Wait',
    };
  }
  return isRedraw
    ? {
        title: 'Replace the draw?',
        message: "The matchups and times change, and we'll tell the players.",
        confirmLabel: 'Replace',
      }
    : {
        title: 'Publish the draw?',
        message:
          "Registration closes and we'll tell the players. You can redraw until the first score.",
        confirmLabel: 'Publish',
      };
}

/** Returns a function that confirms and publishes a preview, and resolves whether it did. */
export function usePublishDraw(event) {
  const confirm = useConfirm();
  const [requestPublication] = useToastMutation(usePublishDrawMutation, {
    successMessage: 'The draw is out',
  });

  return async function publishDraw(seeding, openHolds) {
    if (!(await confirm(buildQuestion(Boolean(event.drawPublishedAt), openHolds)))) {
      return false;
    }
    const publishDrawRequest = { ...seeding, releasesHolds: openHolds.length > 0 };
    const { error } = await requestPublication({ eventId: event.id, publishDrawRequest });
    return !error;
  };
}

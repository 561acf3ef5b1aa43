import { useConfirm } from '../../../components';

/**
 * Returns `run(buildArgs)`. If the event is full, it asks the organizer and sends the request again
 * with `exceedsCapacity`. It resolves with the last result, or with `{}` if the organizer declines.
 */
export function useCapacityMutation(useMutation) {
  const confirm = useConfirm();
  const [trigger] = useMutation();

  return async function runWithinCapacity(buildArgs) {
    const result = await trigger(buildArgs({ exceedsCapacity: false }));
    if (result.error?.code !== 'capacity_exceeded') {
      return result;
    }
    const { reservedCount, capacity } = result.error.details;
    const isConfirmed = await confirm({
      title: 'Go over capacity?',
      message: `That makes ${reservedCount} entries for ${capacity} spots.`,
      confirmLabel: 'Go over capacity',
    });
    return isConfirmed ? trigger(buildArgs({ exceedsCapacity: true })) : {};
  };
}

import { getErrorMessage } from '../../../api/errorMessages';
import { Button, Notice, Row, Stack } from '../../../components';
import { pluralize } from '../../../utils/text';
import { formatMatchScore } from '../matchScore';
import { isRetryableError } from '../tapQueueSlice';

export function TapQueueNotice({ tapQueue }) {
  const { error, pendingTapCount, discardTaps, reapplyTaps } = tapQueue;
  const taps = pluralize(pendingTapCount, 'tap');

  if (isRetryableError(error)) {
    return (
      <Notice
        tone="warning"
        icon="cloud-sync-outline"
        message={`${taps} waiting to send. Keep the app open and we’ll keep trying.`}
      />
    );
  }
  if (error.code !== 'match_version_conflict') {
    return (
      <Notice
        tone="error"
        title={`${taps} not saved`}
        message={getErrorMessage(error)}
        action={{ label: 'Dismiss', onPress: discardTaps }}
      />
    );
  }
  return (
    <Stack gap="sm">
      <Notice
        tone="error"
        title="Someone else is scoring too"
        message={`They have ${formatMatchScore(error.details.match)}, without your last ${taps}.`}
      />
      <Row>
        <Button flex size="small" label="Keep theirs" onPress={discardTaps} />
        <Button flex size="small" variant="outline" label="Add my taps" onPress={reapplyTaps} />
      </Row>
    </Stack>
  );
}

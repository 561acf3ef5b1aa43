import { Badge, ProgressBar, Row, Stack, Text } from '../../../components';
import { formatDuration } from '../../../utils/dates';

export function DrawProgress({ summary: { finishedMatchCount, totalMatchCount, minutesBehind } }) {
  const label = `${finishedMatchCount} of ${totalMatchCount} matches played`;

  return (
    <Stack gap="sm">
      <ProgressBar progress={finishedMatchCount / Math.max(totalMatchCount, 1)} label={label} />
      <Row>
        <Text variant="meta" color="textSecondary" flex>
          {label}
        </Text>
        {minutesBehind > 0 && finishedMatchCount < totalMatchCount && (
          <Badge tone="warning" label={`${formatDuration(minutesBehind)} behind`} />
        )}
      </Row>
    </Stack>
  );
}

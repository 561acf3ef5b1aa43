import { useNavigation } from '@react-navigation/native';
import { Avatar, Button, Card, ListGroup, ListRow, Row, Stack, Text } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatTimeAgo } from '../../../utils/dates';
import { REVIEW_QUEUES } from '../reviewQueues';

function ReportEvidence({ reportedUser, reportedMessages }) {
  return (
    <Card variant="inset" padding="md">
      <Text variant="label" color="error">
        Reported: {reportedUser.displayName}
      </Text>
      {reportedMessages.map((body, index) => (
        <Text key={index} variant="meta" color="textSecondary">
          “{body}”
        </Text>
      ))}
    </Card>
  );
}

export function ReviewCard({ queue, item, onDecide }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { textLabel, approve, reject } = REVIEW_QUEUES[queue];
  const { user } = item;

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={user.displayName} photoUrl={user.photoUrl} />
        <Stack gap={null} flex>
          <Text variant="cardTitle" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="meta" color="textSecondary">
            @{user.username} · {formatTimeAgo(item.createdAt)}
          </Text>
        </Stack>
      </Row>
      <Stack gap="xs">
        <Text variant="overline" color="textTertiary">
          {textLabel}
        </Text>
        <Text color={item.text ? 'text' : 'textSecondary'}>{item.text || 'No details given.'}</Text>
      </Stack>
      {item.reportedUser && <ReportEvidence {...item} />}
      {item.courtId && (
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            title={item.courtName}
            subtitle="Edit this court"
            onPress={() => navigation.navigate('CourtEditor', { courtId: item.courtId })}
          />
        </ListGroup>
      )}
      <Row>
        <Button
          label={reject.label}
          variant="secondary"
          size="small"
          flex
          disabled={isOffline}
          onPress={() => onDecide({ item, isApproved: false })}
        />
        <Button
          label={approve.label}
          variant={approve.isDestructive ? 'danger' : 'primary'}
          size="small"
          flex
          disabled={isOffline}
          onPress={() => onDecide({ item, isApproved: true })}
        />
      </Row>
    </Card>
  );
}

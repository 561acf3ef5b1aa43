import { Avatar, Badge, Row, Stack, Text, Touchable } from '../../../components';
import { formatTimeAgo } from '../../../utils/dates';

export function ThreadRow({ thread, onPress }) {
  const { peer, lastMessage, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const preview = `${lastMessage.senderId === peer.id ? '' : 'You: '}${lastMessage.body}`;

  return (
    <Touchable onPress={onPress}>
      <Row gap="md" padding="md">
        <Avatar name={peer.displayName} photoUrl={peer.photoUrl} size={48} />
        <Stack flex gap="xs">
          <Row>
            <Text flex variant="cardTitle" numberOfLines={1}>
              {peer.displayName}
            </Text>
            <Text variant="caption" color={isUnread ? 'accentText' : 'textTertiary'}>
              {formatTimeAgo(lastMessage.sentAt)}
            </Text>
          </Row>
          <Row>
            <Text
              flex
              variant={isUnread ? 'metaStrong' : 'meta'}
              color={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={1}
            >
              {preview}
            </Text>
            {isUnread && <Badge tone="accent" label={`${unreadCount} new`} />}
          </Row>
        </Stack>
      </Row>
    </Touchable>
  );
}

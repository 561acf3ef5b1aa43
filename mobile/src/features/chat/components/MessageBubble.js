import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api/errorMessages';
import { Icon, Row, Stack, Text, TextLink } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatRelativeDay, formatTime } from '../../../utils/dates';
import { messageDequeued, messageQueued } from '../messageQueueSlice';

function StatusLine({ icon, label }) {
  return (
    <Row gap="xs">
      {icon && <Icon name={icon} size={14} color="textTertiary" />}
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
    </Row>
  );
}

function RefusalLine({ message }) {
  const dispatch = useDispatch();

  function removeMessage() {
    dispatch(messageDequeued(message.clientId));
  }

  function resendMessage() {
    removeMessage();
    dispatch(messageQueued(message.threadId, message.body));
  }

  return (
    <Stack gap={null} align="flex-end">
      <Text variant="caption" color="error" align="right">
        Not sent. {getErrorMessage(message.error)}
      </Text>
      <Row gap="lg">
        <TextLink label="Try again" onPress={resendMessage} />
        <TextLink label="Delete" onPress={removeMessage} />
      </Row>
    </Stack>
  );
}

function MessageStatus({ message, isOwn, isLastOfGroup }) {
  if (message.error) {
    return <RefusalLine message={message} />;
  }
  if (!isLastOfGroup) {
    return null;
  }
  if (message.queuedAt) {
    return <StatusLine icon="clock-outline" label="Waiting to send" />;
  }
  if (!isOwn) {
    return <StatusLine label={formatTime(message.sentAt)} />;
  }
  return message.readAt ? (
    <StatusLine icon="check-all" label={`Read ${formatTime(message.readAt)}`} />
  ) : (
    <StatusLine icon="check" label={`Sent ${formatTime(message.sentAt)}`} />
  );
}

export function MessageBubble({ message, isOwn, isFirstOfDay, isLastOfGroup }) {
  const styles = useStyles();
  const isQueued = Boolean(message.queuedAt);

  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {isFirstOfDay && (
        <Text variant="caption" color="textTertiary" style={styles.day}>
          {formatRelativeDay(message.sentAt)}
        </Text>
      )}
      <View style={[styles.bubble, isOwn ? styles.own : styles.peer, isQueued && styles.queued]}>
        <Text selectable color={isOwn && !isQueued ? 'onAccent' : 'text'}>
          {message.body}
        </Text>
      </View>
      <MessageStatus message={message} isOwn={isOwn} isLastOfGroup={isLastOfGroup} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  row: { paddingVertical: spacing.xs },
  day: { alignSelf: 'center', paddingVertical: spacing.sm },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  own: { borderBottomRightRadius: radii.badge, backgroundColor: colors.accent },
  peer: { borderBottomLeftRadius: radii.badge, backgroundColor: colors.inset },
  queued: {
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
}));

import { formatIsoDate } from '../../utils/dates';

/**
 * Returns the rows of the inverted list, newest first: queued messages, then stored ones.
 * A message that is both keeps only its stored row.
 */
export function buildMessageRows(storedMessages, queuedMessages, userId) {
  const storedClientIds = new Set(storedMessages.map((message) => message.clientId));
  const messages = [
    ...queuedMessages
      .filter((message) => !storedClientIds.has(message.clientId))
      .map((message) => ({ ...message, senderId: userId, sentAt: message.queuedAt }))
      .reverse(),
    ...storedMessages,
  ];
  const days = messages.map((message) => formatIsoDate(message.sentAt));

  return messages.map((message, index) => ({
    id: `${message.senderId}:${message.clientId}`,
    message,
    isOwn: message.senderId === userId,
    isFirstOfDay: days[index] !== days[index + 1],
    isLastOfGroup:
      messages[index - 1]?.senderId !== message.senderId ||
      days[index - 1] !== days[index] ||
      Boolean(messages[index - 1].readAt) !== Boolean(message.readAt),
  }));
}

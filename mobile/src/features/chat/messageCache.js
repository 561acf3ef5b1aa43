// Thunks that apply chat events to the query cache.
import { api } from '../../api/generatedApi';
import { updatePagedList } from '../../api/usePagedList';
import { messageDequeued } from './messageQueueSlice';

const MESSAGE_PAGE_SIZE = 50;

export function getMessageListArgs(threadId) {
  return { threadId, limit: MESSAGE_PAGE_SIZE };
}

function updateMessages(threadId, updatePages) {
  return updatePagedList(api.endpoints.listMessages, getMessageListArgs(threadId), updatePages);
}

/** A sent message arrives twice, as the acknowledgement and as `message:new`. */
export const storeMessage = (message) => (dispatch) => {
  dispatch(
    updateMessages(message.threadId, ([newestPage]) => {
      if (!newestPage.items.some((item) => item.id === message.id)) {
        newestPage.items = [message, ...newestPage.items].sort((left, right) => right.id - left.id);
      }
    }),
  );
  dispatch(messageDequeued(message.clientId));
  dispatch(api.util.invalidateTags(['chat']));
};

export const storeReadReceipt = (receipt) => (dispatch) => {
  const { threadId, lastMessageId, readerId, readAt } = receipt;
  dispatch(
    updateMessages(threadId, (pages) => {
      for (const message of pages.flatMap((page) => page.items)) {
        if (message.senderId !== readerId && message.id <= lastMessageId) {
          message.readAt ??= readAt;
        }
      }
    }),
  );
  dispatch(api.util.invalidateTags(['chat']));
};

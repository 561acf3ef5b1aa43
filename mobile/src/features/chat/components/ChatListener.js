import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsSocketConnected, useSocket, useSocketEvent } from '../../../services/socket';
import { storeMessage, storeReadReceipt } from '../messageCache';
import { messageRefused, selectNextQueuedMessage } from '../messageQueueSlice';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10000;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30000;

/** Sends the oldest queued message until it is acknowledged, which makes the next one the oldest. */
function useMessageSender() {
  const dispatch = useDispatch();
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const message = useSelector(selectNextQueuedMessage);

  useEffect(() => {
    if (!isConnected || !message) {
      return undefined;
    }
    const { clientId, threadId, body } = message;
    let isActive = true;
    let retryTimer;

    async function sendMessage(retryDelayMs) {
      const reply = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('message:send', { clientId, threadId, body })
        .catch(() => null);
      if (!isActive) {
        return;
      }
      if (reply === null) {
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        retryTimer = setTimeout(() => sendMessage(nextDelayMs), retryDelayMs);
      } else if (reply.error) {
        dispatch(messageRefused({ clientId, error: reply.error }));
      } else {
        dispatch(storeMessage(reply.data));
      }
    }

    sendMessage(FIRST_RETRY_DELAY_MS);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [dispatch, isConnected, message, socket]);
}

export function ChatListener() {
  const dispatch = useDispatch();
  useMessageSender();
  useSocketEvent('message:new', (message) => dispatch(storeMessage(message)));
  useSocketEvent('message:read', (receipt) => dispatch(storeReadReceipt(receipt)));
  return null;
}

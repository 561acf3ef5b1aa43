// Messages that the server has not acknowledged, oldest first. The queue is persisted.
import { createSelector, createSlice, nanoid } from '@reduxjs/toolkit';

export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  // messages: [{clientId, threadId, body, queuedAt, error}]; a message with an error was refused.
  initialState: { messages: [] },
  reducers: (create) => ({
    messageQueued: create.preparedReducer(
      (threadId, body) => ({
        payload: {
          clientId: nanoid(),
          threadId,
          body,
          queuedAt: new Date().toISOString(),
          error: null,
        },
      }),
      (state, { payload }) => {
        state.messages.push(payload);
      },
    ),
    messageRefused: create.reducer((state, { payload: { clientId, error } }) => {
      state.messages = state.messages.map((message) =>
        message.clientId === clientId ? { ...message, error } : message,
      );
    }),
    messageDequeued: create.reducer((state, { payload: clientId }) => {
      state.messages = state.messages.filter((message) => message.clientId !== clientId);
    }),
  }),
});

export const { messageQueued, messageRefused, messageDequeued } = messageQueueSlice.actions;

const selectQueuedMessages = (state) => state.messageQueue.messages;

export function selectNextQueuedMessage(state) {
  return selectQueuedMessages(state).find((message) => !message.error);
}

export const selectThreadQueue = createSelector(
  [selectQueuedMessages, (state, threadId) => threadId],
  (messages, threadId) => messages.filter((message) => message.threadId === threadId),
);

import { messageQueueSlice } from './messageQueueSlice';

export default {
  reducers: { messageQueue: messageQueueSlice.reducer },
  persistedReducers: ['messageQueue'],
  offlineEndpoints: { listThreads: 1, getThread: 20, listMessages: 20, getUnreadMessageCount: 1 },
};

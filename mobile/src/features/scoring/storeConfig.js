import { scoringModeSlice } from './scoringModeSlice';
import { tapQueueSlice } from './tapQueueSlice';

export default {
  reducers: { scoringMode: scoringModeSlice.reducer, tapQueues: tapQueueSlice.reducer },
  persistedReducers: ['scoringMode'],
};

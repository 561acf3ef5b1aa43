import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
    serverReachabilityChanged(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
    },
  },
});

export const { networkChanged, serverReachabilityChanged } = connectivitySlice.actions;

export const selectIsServerReachable = (state) => state.connectivity.isServerReachable;
export const selectIsOffline = ({ connectivity }) =>
  !connectivity.hasNetwork || !connectivity.isServerReachable;

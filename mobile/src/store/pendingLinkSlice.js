import { createSlice } from '@reduxjs/toolkit';

/**
 * Deep-link paths that wait for the navigator or for sign-in. It is a stack, so that a sign-in
 * link opens first and the link that led to signing in opens after it.
 */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: [],
  reducers: {
    linkReceived: (paths, { payload: path }) => [...paths.filter((other) => other !== path), path],
    linkHandled: (paths) => paths.slice(0, -1),
  },
});

export const { linkReceived, linkHandled } = pendingLinkSlice.actions;

export const selectPendingLink = (state) => state.pendingLink.at(-1);

import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { linkReceived } from '../store/pendingLinkSlice';

/** Returns a function that opens a deep-link path, such as `events/42`. */
export function useOpenLink() {
  const dispatch = useDispatch();
  return useCallback((path) => dispatch(linkReceived(path)), [dispatch]);
}

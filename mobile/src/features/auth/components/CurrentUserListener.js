import { useCurrentUserRefresh } from '../hooks/useCurrentUserRefresh';

export function CurrentUserListener() {
  useCurrentUserRefresh();
  return null;
}

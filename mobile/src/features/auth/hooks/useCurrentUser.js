import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCurrentUser } from '../../../store/sessionSlice';

/** Returns the signed-in user, also while the calling screen animates out after a sign-out. */
export function useCurrentUser() {
  const user = useSelector(selectCurrentUser);
  const [userAtMount] = useState(user);
  return user ?? userAtMount;
}

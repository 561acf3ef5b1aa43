import { useDispatch } from 'react-redux';
import { useSignOutMutation } from '../../../api/generatedApi';
import { useIsOffline } from '../../../services/connectivity';
import { signedOut } from '../../../store/sessionSlice';

/** Returns a function that revokes the session if the server answers, and always clears the phone. */
export function useSignOut() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [revokeSession] = useSignOutMutation();

  return async () => {
    if (!isOffline) {
      await revokeSession();
    }
    dispatch(signedOut());
  };
}

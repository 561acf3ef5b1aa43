import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useGetCurrentUserQuery } from '../../../api/generatedApi';
import { currentUserLoaded, selectToken } from '../../../store/sessionSlice';

/** Loads the signed-in user into the session, which persists it for an offline start. */
export function useCurrentUserRefresh() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const query = useGetCurrentUserQuery(undefined, { skip: !token });
  const user = query.currentData;

  useEffect(() => {
    if (user) {
      dispatch(currentUserLoaded(user));
    }
  }, [user, dispatch]);

  return query;
}

import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../components';
import { linkHandled, selectPendingLink } from '../store/pendingLinkSlice';
import { getRouteFromPath } from './links';
import { navigationRef } from './navigationRef';

function openRoute({ name, params }) {
  const currentRoute = navigationRef.getCurrentRoute();
  if (name === 'Tabs') {
    navigationRef.dispatch(StackActions.popTo(name, params));
  } else if (
    currentRoute.name !== name ||
    JSON.stringify(currentRoute.params) !== JSON.stringify(params)
  ) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Opens each pending link once `routeNames`, the screens now mounted, include its screen. */
export function PendingLinkListener({ routeNames }) {
  const dispatch = useDispatch();
  const toast = useToast();
  const pendingLink = useSelector(selectPendingLink);

  useEffect(() => {
    if (!pendingLink || routeNames.length === 0) {
      return;
    }
    const route = getRouteFromPath(pendingLink);
    if (!route) {
      toast.showInfo("Cutshot can't open that link.");
    } else if (routeNames.includes(route.name)) {
      openRoute(route);
    } else if (route.name === 'SignInLink') {
      toast.showInfo("You're already signed in.");
    } else {
      return;
    }
    dispatch(linkHandled());
  }, [pendingLink, routeNames, dispatch, toast]);

  return null;
}

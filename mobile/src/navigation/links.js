import { getStateFromPath } from '@react-navigation/native';
import { stackScreens } from './routeRegistry';

const APP_SCHEME = 'cutshot://';

const LINKING_CONFIG = {
  screens: {
    Tabs: { screens: { Courts: 'courts', Coaches: 'coaches', Profile: 'profile' } },
    SignInLink: 'sign-in/:token',
    ...Object.fromEntries(
      stackScreens.filter(({ path }) => path).map(({ name, path }) => [name, path]),
    ),
  },
};

/** Returns the path of a `cutshot://` or server URL, or null for any other URL. */
export function getLinkPath(url, serverUrl) {
  const prefix = [APP_SCHEME, `${serverUrl}/`].find((candidate) => url?.startsWith(candidate));
  return prefix ? url.slice(prefix.length) : null;
}

/** Returns the `{name, params}` of the root stack's route for `path`, or null if there is none. */
export function getRouteFromPath(path) {
  try {
    const route = getStateFromPath(path, LINKING_CONFIG)?.routes[0];
    if (!route) {
      return null;
    }
    const params = route.state ? { screen: route.state.routes[0].name } : route.params;
    return { name: route.name, params };
  } catch {
    // `path` has malformed percent-encoding.
    return null;
  }
}

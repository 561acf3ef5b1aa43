import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ErrorBoundary } from '../components';
import { LaunchScreen } from '../features/auth/screens/LaunchScreen';
import { profileSetupScreens, signedOutScreens } from '../features/auth/routes';
import { useServices } from '../services/ServicesContext';
import { SocketListener } from '../services/SocketListener';
import { useUsageCounts } from '../services/useUsageCounts';
import { selectSessionStatus } from '../store/sessionSlice';
import { useNavigationTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { PendingLinkListener } from './PendingLinkListener';
import { featureListeners, stackScreens } from './routeRegistry';
import { TabNavigator } from './TabNavigator';
import { useIncomingLinks } from './useIncomingLinks';

const Stack = createNativeStackNavigator();

const SCREENS_BY_SESSION_STATUS = {
  signedOut: signedOutScreens,
  profileIncomplete: profileSetupScreens,
  signedIn: [{ name: 'Tabs', component: TabNavigator }, ...stackScreens],
};

function SessionNavigator({ sessionStatus }) {
  const navigationTheme = useNavigationTheme();
  const [routeNames, setRouteNames] = useState([]);
  const countScreenView = useUsageCounts();

  function handleStateChange() {
    setRouteNames(navigationRef.getRootState().routeNames);
    countScreenView(navigationRef.getCurrentRoute());
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={sessionStatus}>
          {SCREENS_BY_SESSION_STATUS[sessionStatus].map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <PendingLinkListener routeNames={routeNames} />
      {sessionStatus === 'signedIn' && (
        <>
          <SocketListener />
          {featureListeners.map((Listener, index) => (
            <Listener key={index} />
          ))}
        </>
      )}
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const { crashReporter } = useServices();
  const sessionStatus = useSelector(selectSessionStatus);
  const isLaunching = sessionStatus === 'restoring' || sessionStatus === 'loadingUser';
  useIncomingLinks();

  return (
    <ErrorBoundary onError={(error) => crashReporter.recordError(error)}>
      {isLaunching ? <LaunchScreen /> : <SessionNavigator sessionStatus={sessionStatus} />}
    </ErrorBoundary>
  );
}

import { NavigationContainer, NavigationContext } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useState } from 'react';
import { AppProviders } from '../src/AppProviders';
import { networkChanged } from '../src/store/connectivitySlice';
import { createTestStore } from './createTestStore';

const Stack = createNativeStackNavigator();

const RECORDED_NAVIGATION_METHODS = ['navigate', 'push', 'replace', 'goBack', 'popTo', 'popToTop'];

/** Gives `Screen` a real route, and a navigation object whose transitions are only recorded. */
function RecordingScreen({ Screen, route, navigation, navigationMocks }) {
  const [recordingNavigation] = useState({
    ...navigation,
    canGoBack: () => true,
    ...navigationMocks,
  });
  return (
    <NavigationContext value={recordingNavigation}>
      <Screen route={route} navigation={recordingNavigation} />
    </NavigationContext>
  );
}

/** Renders `Screen` with the real store, theme and overlays, and with fakes for all services. */
export async function renderScreen(Screen, options = {}) {
  const { params = {}, listeners = [] } = options;
  const { fakeApi, services, socket, store } = createTestStore(options);
  const navigation = Object.fromEntries(
    RECORDED_NAVIGATION_METHODS.map((name) => [name, jest.fn()]),
  );

  const view = render(
    <AppProviders services={services} store={store}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test" initialParams={params}>
            {(props) => <RecordingScreen {...props} Screen={Screen} navigationMocks={navigation} />}
          </Stack.Screen>
        </Stack.Navigator>
        {listeners.map((Listener) => (
          <Listener key={Listener.name} />
        ))}
      </NavigationContainer>
    </AppProviders>,
  );
  // Let the requests made on mount settle.
  await act(async () => {});

  const setOffline = (isOffline) =>
    act(async () => {
      store.dispatch(networkChanged(!isOffline));
      if (isOffline) {
        socket.disconnect('transport close');
      } else {
        socket.connect();
      }
    });

  return { ...view, fakeApi, navigation, services, setOffline, socket, store };
}

export function renderWithProviders(element, options) {
  return renderScreen(() => element, options);
}

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppProviders } from './src/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ConnectivityListener } from './src/services/connectivity';
import { createStore } from './src/store/createStore';
import { startStore } from './src/store/startStore';

export function App({ services, children }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    startStore(store, services);
  }, [store, services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <AppProviders services={services} store={store}>
        <ConnectivityListener />
        <RootNavigator />
        {children}
      </AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

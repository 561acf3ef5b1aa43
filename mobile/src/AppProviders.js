import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { OverlayProvider } from './components';
import { ServicesContext } from './services/ServicesContext';
import { selectThemePreference } from './store/preferencesSlice';
import { ThemeProvider } from './theme';

function PreferredThemeProvider({ children }) {
  return <ThemeProvider preference={useSelector(selectThemePreference)}>{children}</ThemeProvider>;
}

export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferredThemeProvider>
              <OverlayProvider>{children}</OverlayProvider>
            </PreferredThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

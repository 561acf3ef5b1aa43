import 'expo';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createServices } from '../src/services/createServices';
import { createNativeAdapters } from '../src/services/native';
import { readBuildSettings } from '../src/services/native/buildSettings';
import { DevPanel } from './DevPanel';
import { createFakeAdapters } from './fakes';
import { getDevApiUrl } from './getDevApiUrl';

/** The machine that serves the bundle also runs the API, for an emulator and a phone alike. */
function getMetroHostname() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return /^https?:\/\/([^/:]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}

const apiUrl = getDevApiUrl(getMetroHostname(), process.env.EXPO_PUBLIC_DEV_API_PORT);
const config = { ...readBuildSettings(), apiUrl };
const fakes = createFakeAdapters(config);

// The device's own adapters, except those whose server side is a stand-in too.
const services = createServices(config, {
  ...createNativeAdapters(config),
  appleSignIn: fakes.appleSignIn,
  cardProcessor: fakes.cardProcessor,
  googleSignIn: fakes.googleSignIn,
});

function Root() {
  return (
    <App services={services}>
      <DevPanel />
    </App>
  );
}

AppRegistry.registerComponent(appName, () => Root);

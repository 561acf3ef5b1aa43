import 'expo';
import { TurboModuleRegistry } from 'react-native';
import { registerApp } from '../src/registerApp';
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

registerApp(initialProperties => {
  const buildSettings = readBuildSettings(initialProperties);
  const config = {
    ...buildSettings,
    apiUrl: buildSettings.apiUrl ?? getDevApiUrl(getMetroHostname()),
  };
  // The dev server verifies sign-in tokens with a stand-in, which accepts these adapters' tokens.
  const { appleSignIn, googleSignIn } = createFakeAdapters(config);
  return createServices(config, { ...createNativeAdapters(config), appleSignIn, googleSignIn });
}, DevPanel);

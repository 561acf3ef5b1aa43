import 'expo';
import { registerApp } from './src/registerApp';
import { createServices } from './src/services/createServices';
import { createNativeAdapters } from './src/services/native';
import { readBuildSettings } from './src/services/native/buildSettings';

registerApp(initialProperties => {
  const config = readBuildSettings(initialProperties);
  return createServices(config, createNativeAdapters(config));
});

import 'expo';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createServices } from './src/services/createServices';
import { createNativeAdapters } from './src/services/native';
import { readBuildSettings } from './src/services/native/buildSettings';

const config = readBuildSettings();
const services = createServices(config, createNativeAdapters(config));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

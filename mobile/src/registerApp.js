import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';

/**
 * Registers the root component. `buildServices` receives the root view's initial properties.
 * `Overlay` is drawn above the app, with access to its store and theme.
 */
export function registerApp(buildServices, Overlay) {
  function Root(initialProperties) {
    const [services] = useState(() => buildServices(initialProperties));
    return <App services={services}>{Overlay && <Overlay />}</App>;
  }
  AppRegistry.registerComponent(appName, () => Root);
}

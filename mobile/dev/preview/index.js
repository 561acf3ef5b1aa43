import 'expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createServices } from '../../src/services/createServices';
import { sharing as systemSharing } from '../../src/services/native/sharing';
import { DevPanel } from '../DevPanel';
import { createFakeAdapters } from '../fakes';
import { createFakeDeepLinks } from '../fakes/deepLinks';
import { createFakeMap } from '../fakes/map';
import { Basemap } from '../fakes/map/Basemap';
import { getDevApiUrl } from '../getDevApiUrl';
import { browserImagePicker } from './browserImagePicker';

const parameters = new URLSearchParams(window.location.search);
// True under Playwright, whose pages and screenshots show the app alone.
const isAutomated = navigator.webdriver;

function createPreviewServices() {
  const config = {
    apiUrl: parameters.get('api') ?? getDevApiUrl(window.location.hostname),
    hasMapKey: true,
  };
  const link = parameters.get('link');
  const adapters = createFakeAdapters(config);
  adapters.geolocation.setPermission(parameters.get('location') ?? 'undetermined');
  return createServices(config, {
    ...adapters,
    deepLinks: createFakeDeepLinks(link && `cutshot://${link}`),
    imagePicker: browserImagePicker,
    map: createFakeMap(Basemap),
    sharing: { ...adapters.sharing, ...(!isAutomated && { openUrl: systemSharing.openUrl }) },
  });
}

/** Stores the session that `?token=` or `?login=` names, in place of the previous user's data. */
async function applySessionParameters({ httpClient, tokenStorage }) {
  const username = parameters.get('login');
  const token = username
    ? (await httpClient.post(`/dev/logins/${username}`)).data.token
    : parameters.get('token');
  if (!token) {
    return;
  }
  if (token !== (await tokenStorage.loadToken())) {
    await AsyncStorage.clear();
    await tokenStorage.saveToken(token);
  }
  // Without these parameters, a reload is a cold start of the same session.
  parameters.delete('login');
  parameters.delete('token');
  window.history.replaceState(null, '', `?${parameters}`);
}

async function startPreview() {
  const services = createPreviewServices();
  window.cutshot = { navigationRef, services };
  await applySessionParameters(services);
  const hasPanel = !isAutomated && parameters.get('panel') !== '0';
  const Root = () => <App services={services}>{hasPanel && <DevPanel />}</App>;
  AppRegistry.registerComponent(appName, () => Root);
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
}

startPreview();

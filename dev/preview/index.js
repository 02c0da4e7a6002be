// The entry of the browser preview.
import i18next from 'i18next';
import { AppRegistry } from 'react-native';
import { createApp } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeSocketFactory } from '../../src/services/sockets/nativeSocketFactory';
import { BrowserImage } from '../fakes/BrowserImage';
import { createFakeServices } from '../fakes/createFakeServices';

const services = {
  ...createFakeServices({ apiUrl: `http://${window.location.hostname}:${window.apiPort}` }),
  Image: BrowserImage,
  sockets: createNativeSocketFactory(),
};
// End-to-end tests control the fakes and the language through these references.
window.services = services;
window.i18next = i18next;

const App = createApp(services);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });

// The entry of the browser preview.
import i18next from 'i18next';
import { AccessibilityInfo, AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeSocketFactory } from '../../src/services/sockets/nativeSocketFactory';
import { BrowserImage } from '../fakes/BrowserImage';
import { createFakeServices } from '../fakes/createFakeServices';

// A browser cannot detect a screen reader, and react-native-web always reports one.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

const services = {
  ...createFakeServices({ apiUrl: `http://${window.location.hostname}:${window.apiPort}` }),
  Image: BrowserImage,
  sockets: createNativeSocketFactory(),
};
// End-to-end tests control the fakes and the language through these references.
window.services = services;
window.i18next = i18next;

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });

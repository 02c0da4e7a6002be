// The entry of debug builds on a simulator, an emulator or a phone.
import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import { createApp } from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/createNativeServices';

// The API runs on the computer from which this device loads the bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const services = createNativeServices({
  apiUrl: process.env.LOTLANE_API_URL ?? `http://${hostname}:8000`,
  websiteUrl: process.env.LOTLANE_WEBSITE_URL ?? 'https://example.com',
});

const App = createApp(services);

AppRegistry.registerComponent(appName, () => App);

import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/createNativeServices';

// Babel inlines both variables when it builds the bundle.
const services = createNativeServices({
  apiUrl: process.env.LOTLANE_API_URL,
  websiteUrl: process.env.LOTLANE_WEBSITE_URL,
});

const App = createApp(services);

AppRegistry.registerComponent(appName, () => App);

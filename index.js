import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/createNativeServices';

// Babel inlines both variables when it builds the bundle.
const services = createNativeServices({
  apiUrl: process.env.LOTLANE_API_URL,
  websiteUrl: process.env.LOTLANE_WEBSITE_URL,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

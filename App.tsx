import { configure as configureNetInfo } from '@react-native-community/netinfo';
import type { ComponentType } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './src/components/common/ToastHost';
import { colors } from './src/constants/theme';
import './src/i18n';
import { SessionGate } from './src/navigation/SessionGate';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { createStore } from './src/store/store';

/**
 * Returns the root component. Android mounts it again whenever it recreates the activity, so the store is
 * created here: a second store would not see the outcome of a bid that the first one is checking.
 */
export function createApp(services: Services): ComponentType {
  // NetInfo's default is a Google host. Configuring removes its listeners, so it precedes the first render.
  configureNetInfo({
    reachabilityUrl: `${services.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });
  const store = createStore(services);

  return function App() {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <SessionGate />
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </ServicesContext>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });

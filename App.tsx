import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { useState } from 'react';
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

export function App({ services }: { services: Services }) {
  const [store] = useState(() => {
    // NetInfo's default is a Google host. Configuring removes its listeners, so it precedes the first render.
    configureNetInfo({
      reachabilityUrl: `${services.apiUrl}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.ok,
    });
    return createStore(services);
  });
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
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });

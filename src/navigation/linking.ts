import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RootStackParamList } from './types';

let pendingUrl: string | undefined;

/** Keeps the last link for the next navigator, because none is mounted before sign-in. Returns the stop function. */
export function startRememberingLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    pendingUrl = url;
  });
  return () => subscription.remove();
}

async function takeInitialUrl(): Promise<string | null> {
  const url = pendingUrl ?? (await Linking.getInitialURL());
  pendingUrl = undefined;
  return url;
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['lotlane://'],
  getInitialURL: takeInitialUrl,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Auctions: 'auctions',
          Search: 'search',
          Favourites: 'favourites',
          Activity: 'activity',
        },
      },
      VehicleDetail: 'vehicles/:vehicleId',
      AuctionDetail: 'auctions/:auctionId',
      TransportCalculator: 'vehicles/:vehicleId/transport',
      PurchaseDetail: 'purchases/:purchaseId',
      Alerts: 'alerts',
      Profile: 'profile',
    },
  },
};

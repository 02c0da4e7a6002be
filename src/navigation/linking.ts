import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['lotlane://'],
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

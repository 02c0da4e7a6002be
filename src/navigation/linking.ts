import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['lotlane://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Search: 'search', Activity: 'activity' } },
      VehicleDetail: 'vehicles/:vehicleId',
    },
  },
};

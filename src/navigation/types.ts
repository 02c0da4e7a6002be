import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  NavigationProp,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchParams } from './searchParams';

export type TabParamList = {
  Home: undefined;
  Auctions: { status?: 'live' | 'upcoming' | 'closed' } | undefined;
  Search: SearchParams | undefined;
  Favourites: { section?: 'vehicles' | 'savedSearches' } | undefined;
  Activity: { section?: 'bids' | 'purchases' } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VehicleDetail: { vehicleId: string };
  Gallery: { vehicleId: string; photoIndex: number };
  AuctionDetail: { auctionId: string };
  TransportCalculator: { vehicleId: string };
  TransportBooking: {
    vehicleId: string;
    destCountry: string;
    destPostcode: string;
    service: 'standard' | 'express';
  };
  PurchaseDetail: { purchaseId: string };
  ClaimForm: { purchaseId: string };
  Alerts: undefined;
  Profile: undefined;
  Feedback: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  { navigation: NavigationProp<TabParamList, Name>; route: RouteProp<TabParamList, Name> },
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

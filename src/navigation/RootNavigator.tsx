import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AlertsScreen } from '../screens/AlertsScreen';
import { AuctionDetailScreen } from '../screens/AuctionDetailScreen';
import { AuctionsScreen } from '../screens/AuctionsScreen';
import { ClaimFormScreen } from '../screens/ClaimFormScreen';
import { FavouritesScreen } from '../screens/FavouritesScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { GalleryScreen } from '../screens/GalleryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { PurchaseDetailScreen } from '../screens/PurchaseDetailScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { TransportBookingScreen } from '../screens/TransportBookingScreen';
import { TransportCalculatorScreen } from '../screens/TransportCalculatorScreen';
import { VehicleDetailScreen } from '../screens/VehicleDetailScreen';
import { createTabNavigator } from './createTabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createTabNavigator();

function Tabs() {
  return (
    <Tab.Navigator>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Auctions" component={AuctionsScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
      <Stack.Screen name="Gallery" component={GalleryScreen} />
      <Stack.Screen name="AuctionDetail" component={AuctionDetailScreen} />
      <Stack.Screen name="TransportCalculator" component={TransportCalculatorScreen} />
      <Stack.Screen name="TransportBooking" component={TransportBookingScreen} />
      <Stack.Screen name="PurchaseDetail" component={PurchaseDetailScreen} />
      <Stack.Screen name="ClaimForm" component={ClaimFormScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
    </Stack.Navigator>
  );
}

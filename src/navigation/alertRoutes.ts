import { StackActions } from '@react-navigation/native';
import isMatch from 'lodash-es/isMatch';
import type { AlertType } from '../services/api/schema';
import { navigationRef } from './navigationRef';

type AlertRoute =
  | { name: 'VehicleDetail'; params: { vehicleId: string } }
  | { name: 'PurchaseDetail'; params: { purchaseId: string } }
  | { name: 'AuctionDetail'; params: { auctionId: string } }
  | { name: 'Search'; params: { savedSearchId: string } }
  | { name: 'Alerts'; params: {} };

/** `type` is any string, because a notification's data and a newer server's types are not trusted. */
export interface AlertTarget {
  type: string;
  targetId: string;
}

/** The only screens that an alert or a notification can open. */
const ROUTE_BUILDERS: Record<AlertType, (targetId: string) => AlertRoute> = {
  outbid: vehicleId => ({ name: 'VehicleDetail', params: { vehicleId } }),
  closing_soon: vehicleId => ({ name: 'VehicleDetail', params: { vehicleId } }),
  lot_withdrawn: vehicleId => ({ name: 'VehicleDetail', params: { vehicleId } }),
  won: purchaseId => ({ name: 'PurchaseDetail', params: { purchaseId } }),
  purchase_updated: purchaseId => ({ name: 'PurchaseDetail', params: { purchaseId } }),
  new_auction: auctionId => ({ name: 'AuctionDetail', params: { auctionId } }),
  saved_search: savedSearchId => ({ name: 'Search', params: { savedSearchId } }),
};

function getAlertRoute({ type, targetId }: AlertTarget): AlertRoute {
  const isKnownType = Object.keys(ROUTE_BUILDERS).includes(type);
  return isKnownType ? ROUTE_BUILDERS[type as AlertType](targetId) : { name: 'Alerts', params: {} };
}

export function isAlertTargetShown(target: AlertTarget): boolean {
  const { name, params } = getAlertRoute(target);
  const current = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return current?.name === name && isMatch(current.params ?? {}, params);
}

/** After a cold start or a sign-in, it navigates as soon as the navigator has mounted. */
export function navigateToAlertTarget(target: AlertTarget): void {
  if (!navigationRef.isReady()) {
    const unsubscribe = navigationRef.addListener('ready', () => {
      unsubscribe();
      navigateToAlertTarget(target);
    });
    return;
  }
  const route = getAlertRoute(target);
  if (route.name === 'Search') {
    navigationRef.navigate('Tabs', { screen: 'Search', params: route.params }, { pop: true });
  } else if (!isAlertTargetShown(target)) {
    // A push keeps the current screen, which may be another vehicle, underneath.
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}

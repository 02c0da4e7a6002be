import activity from './activity.json';
import alerts from './alerts.json';
import auctions from './auctions.json';
import auth from './auth.json';
import bidding from './bidding.json';
import claims from './claims.json';
import common from './common.json';
import connection from './connection.json';
import errors from './errors.json';
import favourites from './favourites.json';
import feedback from './feedback.json';
import home from './home.json';
import profile from './profile.json';
import purchases from './purchases.json';
import savedSearches from './savedSearches.json';
import search from './search.json';
import transport from './transport.json';
import vehicle from './vehicle.json';

export const pl = {
  activity,
  alerts,
  auctions,
  auth,
  bidding,
  claims,
  common,
  connection,
  errors,
  favourites,
  feedback,
  home,
  profile,
  purchases,
  savedSearches,
  search,
  transport,
  vehicle,
};

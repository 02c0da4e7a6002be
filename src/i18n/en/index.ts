import auth from './auth.json';
import bidding from './bidding.json';
import common from './common.json';
import errors from './errors.json';
import purchases from './purchases.json';
import search from './search.json';
import vehicle from './vehicle.json';

export const en = { auth, bidding, common, errors, purchases, search, vehicle };

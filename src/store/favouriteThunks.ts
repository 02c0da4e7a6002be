import { t } from 'i18next';
import { getErrorMessage } from '../i18n/labels';
import { api } from '../services/api/api';
import { favouritesApi } from '../services/api/favouritesApi';
import { vehiclesApi } from '../services/api/vehiclesApi';
import { favouriteChanged, selectIsFavourite, type FavouriteSubject } from './favouritesSlice';
import type { AppThunk } from './store';
import { toastShown } from './toastSlice';

/** Shows the change at once, and reverts it with a message if the request fails. */
export function setFavourite(vehicle: FavouriteSubject, isFavourite: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSending = getState().favourites[vehicle.id]?.confirmedAtMs === null;
    const previousValue = selectIsFavourite(getState(), vehicle);
    dispatch(favouriteChanged({ id: vehicle.id, isFavourite, confirmedAtMs: null }));
    if (!isSending) {
      await dispatch(synchronizeFavourite(vehicle.id, previousValue));
    }
  };
}

/** Sends one request at a time until the server has the user's last choice, so none overtakes another. */
function synchronizeFavourite(id: string, initialServerValue: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let serverValue = initialServerValue;
    while (getState().favourites[id]?.isFavourite === !serverValue) {
      const isFavourite = !serverValue;
      const { error } = await dispatch(
        favouritesApi.endpoints.setFavourite.initiate({ id, isFavourite }, { track: false }),
      );
      // A sign-out during the request clears the state.
      if (!getState().favourites[id]) {
        return;
      }
      if (error) {
        const title = t(isFavourite ? 'favourites.addFailed' : 'favourites.removeFailed');
        dispatch(toastShown({ tone: 'danger', title, message: getErrorMessage(error) }));
        break;
      }
      serverValue = isFavourite;
    }

    dispatch(favouriteChanged({ id, isFavourite: serverValue, confirmedAtMs: Date.now() }));
    dispatch(api.util.invalidateTags(['Favourites']));
    if (serverValue !== initialServerValue) {
      // Updates the offline cache, also while no screen shows the list or the vehicle.
      const options = { subscribe: false, forceRefetch: true };
      dispatch(favouritesApi.endpoints.listFavourites.initiate(undefined, options));
      dispatch(vehiclesApi.endpoints.getVehicle.initiate(id, options));
    }
  };
}

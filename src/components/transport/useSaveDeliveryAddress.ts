import { profileApi } from '../../services/api/profileApi';
import type { DestinationInput } from '../../services/api/transportApi';
import { useAppDispatch } from '../../store/hooks';
import { transportChosen } from '../../store/transportSlice';

export function useSaveDeliveryAddress() {
  const dispatch = useAppDispatch();
  const [updateProfile, { isLoading, error, reset }] = profileApi.useUpdateProfileMutation();

  /** Null removes the address. Resolves to whether it was saved. */
  async function saveDeliveryAddress(address: DestinationInput | null): Promise<boolean> {
    const { data } = await updateProfile({
      deliveryCountry: address?.destCountry ?? null,
      deliveryPostcode: address?.destPostcode ?? null,
    });
    if (data) {
      dispatch(transportChosen(null));
    }
    return data !== undefined;
  }

  return { saveDeliveryAddress, isSaving: isLoading, saveError: error, clearSaveError: reset };
}

import { useOnReconnect } from '../../hooks/useOnReconnect';
import { profileApi } from '../../services/api/profileApi';
import type { DestinationInput } from '../../services/api/transportApi';
import { useAppDispatch } from '../../store/hooks';
import { saveTransportChoice } from '../../store/transportChoice';

export function useSaveDeliveryAddress() {
  const dispatch = useAppDispatch();
  const [updateProfile, { isLoading, error, reset }] = profileApi.useUpdateProfileMutation();
  useOnReconnect(() => error && reset());

  /** Null removes the address. Resolves to whether it was saved. */
  async function saveDeliveryAddress(address: DestinationInput | null): Promise<boolean> {
    const { data } = await updateProfile({
      deliveryCountry: address?.destCountry ?? null,
      deliveryPostcode: address?.destPostcode ?? null,
    });
    if (data) {
      dispatch(saveTransportChoice(null));
    }
    return data !== undefined;
  }

  return { saveDeliveryAddress, isSaving: isLoading, saveError: error, clearSaveError: reset };
}

import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/labels';
import type { DestinationInput } from '../../services/api/transportApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { useSaveDeliveryAddress } from './useSaveDeliveryAddress';

export function SaveDestinationButton({ destination }: { destination: DestinationInput }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { saveDeliveryAddress, isSaving, saveError } = useSaveDeliveryAddress();

  async function saveDestination(): Promise<void> {
    if (await saveDeliveryAddress(destination)) {
      dispatch(toastShown({ tone: 'success', title: t('transport.address.saved') }));
    }
  }

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        icon={MapPin}
        label={t('transport.address.saveDestination')}
        disabled={!isOnline}
        isLoading={isSaving}
        onPress={saveDestination}
      />
      {saveError && <FieldError message={getErrorMessage(saveError)} />}
    </>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/labels';
import { getApiError, type ApiError } from '../../services/api/errors';
import { transportApi, type DestinationInput } from '../../services/api/transportApi';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/FailureNotice';
import { Column } from '../common/layout';
import { Notice } from '../common/Notice';
import { DestinationFields } from './DestinationFields';
import { getDefaultDestination } from './destinations';
import { useSaveDeliveryAddress } from './useSaveDeliveryAddress';
import { useSettledDestination } from './useSettledDestination';

const FIELD_ERROR_CODES: ApiError['code'][] = [
  'invalid_postcode',
  'unknown_postcode',
  'transport_not_available',
];

function DeliveryAddressForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const user = useAppSelector(selectUser);
  const [input, setInput] = useState(() => getDefaultDestination(user));
  const settledInput = useSettledDestination(input);
  const lookup = transportApi.useResolveDestinationQuery(settledInput ?? skipToken);
  const { saveDeliveryAddress, isSaving, saveError, clearSaveError } = useSaveDeliveryAddress();
  const error = saveError ?? lookup.error;
  const isRequestFailed = saveError && !FIELD_ERROR_CODES.includes(getApiError(saveError).code);

  async function submitAddress(address: DestinationInput | null): Promise<void> {
    if (isOnline && (await saveDeliveryAddress(address))) {
      onSaved();
    }
  }

  return (
    <>
      <AppText color="textSecondary">{t('transport.address.explanation')}</AppText>
      <DestinationFields
        value={input}
        onChange={value => {
          clearSaveError();
          setInput(value);
        }}
        match={lookup.currentData}
        errorCode={error && getApiError(error).code}
        isSubmitted={saveError !== undefined}
        onSubmit={() => submitAddress(input)}
      />
      {!isOnline && <Notice tone="warning" message={t('transport.address.offline')} />}
      {isOnline && isRequestFailed && <FailureNotice message={getErrorMessage(saveError)} />}
      <Column gap="xs">
        <Button
          label={t('transport.address.save')}
          disabled={!isOnline}
          isLoading={isSaving}
          onPress={() => submitAddress(input)}
        />
        {!!user?.deliveryPostcode && (
          <Button
            variant="plain"
            size="small"
            label={t('transport.address.remove')}
            disabled={!isOnline || isSaving}
            onPress={() => submitAddress(null)}
          />
        )}
      </Column>
    </>
  );
}

export function DeliveryAddressSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  // A closed sheet unmounts its content, so the form starts from the saved address each time.
  return (
    <BottomSheet isOpen={isOpen} title={t('transport.address.title')} onClose={onClose}>
      <DeliveryAddressForm onSaved={onClose} />
    </BottomSheet>
  );
}

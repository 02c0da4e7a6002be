import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { getApiError } from '../../services/api/errors';
import type { TransportService } from '../../services/api/schema';
import { transportApi, type DestinationInput } from '../../services/api/transportApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { loadTransportChoice, saveTransportChoice } from '../../store/transportChoice';
import { getDefaultDestination } from './destinations';
import { useSettledDestination } from './useSettledDestination';

/** The calculator's inputs and their result. The last choice that had a price is remembered. */
export function useTransportCalculation(vehicleId: string) {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [lastChoice] = useState(() => dispatch(loadTransportChoice()));
  const [input, setInput] = useState<DestinationInput>(() => lastChoice ?? getDefaultDestination(user));
  const [service, setService] = useState<TransportService>(lastChoice?.service ?? 'standard');
  const settledInput = useSettledDestination(input);
  const { currentData, error, isFetching, refetch } = transportApi.useCalculateTransportQuery(
    settledInput
      ? { vehicleId, destCountry: settledInput.destCountry, destPostcode: settledInput.destPostcode }
      : skipToken,
  );

  useEffect(() => {
    if (currentData?.offer) {
      const { country, postcode } = currentData.destination;
      dispatch(saveTransportChoice({ destCountry: country, destPostcode: postcode, service }));
    }
  }, [currentData, dispatch, service]);

  return {
    input,
    setInput,
    service,
    setService,
    calculation: currentData,
    error: error && !isFetching ? getApiError(error) : undefined,
    refetch,
  };
}

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { DestinationInput } from '../../services/api/transportApi';

const TYPING_PAUSE_MS = 300;

/** Returns `input` once the user pauses, and null while they type or the postcode is empty. */
export function useSettledDestination(input: DestinationInput): DestinationInput | null {
  const isSettled = useDebouncedValue(input, TYPING_PAUSE_MS) === input;
  return isSettled && input.destPostcode.trim() !== '' ? input : null;
}

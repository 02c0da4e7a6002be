import { useEffect, useState } from 'react';
import type { DestinationInput } from '../../services/api/transportApi';

const TYPING_PAUSE_MS = 300;

/** Returns `input` once the user pauses, and null while they type or the postcode is empty. */
export function useSettledDestination(input: DestinationInput): DestinationInput | null {
  const [settledInput, setSettledInput] = useState(input);
  useEffect(() => {
    const timer = setTimeout(() => setSettledInput(input), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [input]);
  return settledInput === input && input.destPostcode.trim() !== '' ? input : null;
}

import { useEffect, useState } from 'react';
import type { LotState } from '../services/api/schema';

const EXTENDED_LABEL_DURATION_MS = 3000;

/** True for a short time after a late bid has moved the lot's end. */
export function useIsJustExtended({ id, lotEndsAt, bidCount }: LotState): boolean {
  const [seen, setSeen] = useState({ id, lotEndsAt, bidCount, isExtended: false });
  if (seen.id !== id || seen.lotEndsAt !== lotEndsAt || seen.bidCount !== bidCount) {
    // A recycled list row receives another lot.
    const isExtended =
      seen.id === id && bidCount > seen.bidCount && Date.parse(lotEndsAt) > Date.parse(seen.lotEndsAt);
    setSeen({ id, lotEndsAt, bidCount, isExtended });
  }

  useEffect(() => {
    if (!seen.isExtended) {
      return undefined;
    }
    const timerId = setTimeout(() => setSeen({ ...seen, isExtended: false }), EXTENDED_LABEL_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [seen]);

  return seen.isExtended;
}

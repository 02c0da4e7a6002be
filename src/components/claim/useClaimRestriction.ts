import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerClock } from '../../hooks/useServerClock';
import type { PurchaseResponse } from '../../services/api/schema';

/** Returns the reason why no claim can be opened now, or undefined if one can. */
export function useClaimRestriction({
  claimDeadline,
  claimRestriction,
}: PurchaseResponse): string | undefined {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const hasDeadlinePassed = useServerClock(nowMs => !!claimDeadline && nowMs > Date.parse(claimDeadline));
  const restriction = claimRestriction ?? (hasDeadlinePassed ? 'period_over' : undefined);
  return (
    restriction &&
    t(`claims.restriction.${restriction}`, { date: claimDeadline && formatLongDate(claimDeadline) })
  );
}

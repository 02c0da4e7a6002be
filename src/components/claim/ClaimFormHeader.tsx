import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerClock } from '../../hooks/useServerClock';
import { StackHeader } from '../common/headers';

const DAY_MS = 86_400_000;

export function ClaimFormHeader({ deadline }: { deadline?: string | null }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatLongDate } = useFormatters();
  const remainingDayCount = useServerClock(nowMs =>
    deadline ? Math.floor((Date.parse(deadline) - nowMs) / DAY_MS) : 0,
  );

  function formatDeadline(): string | undefined {
    if (!deadline || remainingDayCount < 0) {
      return undefined;
    }
    return remainingDayCount === 0
      ? t('claims.openUntilTime', { time: formatDayAndTime(deadline) })
      : t('claims.openUntil', { date: formatLongDate(deadline), count: remainingDayCount });
  }

  return <StackHeader title={t('claims.title')} subtitle={formatDeadline()} />;
}

import { useTranslation } from 'react-i18next';
import type { BidSummary } from '../../services/api/schema';
import { LabelledAmount } from '../bidding/LabelledAmount';
import { AppText } from '../common/AppText';
import { ActivityTotal } from './ActivityTotal';

export function BidTotals({ summary }: { summary: BidSummary | undefined }) {
  const { t } = useTranslation();
  return (
    <ActivityTotal
      label={t('activity.totalCommitted')}
      amountEur={summary?.committedEur}
      countText={summary && t('activity.leadingCount', { count: summary.leadingCount })}
    >
      {summary && <CommitmentNote summary={summary} />}
    </ActivityTotal>
  );
}

function CommitmentNote({ summary }: { summary: BidSummary }) {
  const { t } = useTranslation();
  if (summary.atStakeEur > summary.committedEur) {
    return <LabelledAmount label={t('activity.atStake')} amountEur={summary.atStakeEur} />;
  }
  return (
    summary.leadingCount > 0 && (
      <AppText variant="caption" color="textSecondary" align="right">
        {t('activity.dueIfWon', { count: summary.leadingCount })}
      </AppText>
    )
  );
}

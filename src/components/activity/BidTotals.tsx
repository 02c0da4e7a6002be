import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { BidSummary } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';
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
  const { formatEur } = useFormatters();
  if (summary.atStakeEur > summary.committedEur) {
    return (
      <Row wrap accessible gap="xs" style={styles.atStake}>
        <AppText variant="caption" color="textSecondary" align="right">
          {t('activity.atStake')}
        </AppText>
        <AppText variant="numberCaptionStrong">{formatEur(summary.atStakeEur)}</AppText>
      </Row>
    );
  }
  return (
    summary.leadingCount > 0 && (
      <AppText variant="caption" color="textSecondary" align="right">
        {t('activity.dueIfWon', { count: summary.leadingCount })}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({ atStake: { justifyContent: 'flex-end', rowGap: 0 } });

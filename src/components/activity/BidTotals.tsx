import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { BidSummary } from '../../services/api/schema';
import { LabelledAmount } from '../bidding/LabelledAmount';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';

/** Without a summary it keeps its height and shows a dash. */
export function BidTotals({ summary }: { summary: BidSummary | undefined }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  return (
    <Row spread gap="lg">
      <Column accessible>
        <AppText variant="overline" color="textTertiary">
          {t('activity.totalCommitted')}
        </AppText>
        <AppText variant="numberLarge">{summary ? formatEur(summary.committedEur) : '–'}</AppText>
      </Column>
      {summary && (
        <Column fill gap="xxs" style={styles.explanation}>
          <AppText variant="captionStrong" align="right">
            {t('activity.leadingCount', { count: summary.leadingCount })}
          </AppText>
          {summary.atStakeEur > summary.committedEur ? (
            <LabelledAmount label={t('activity.atStake')} amountEur={summary.atStakeEur} />
          ) : (
            summary.leadingCount > 0 && (
              <AppText variant="caption" color="textSecondary" align="right">
                {t('activity.dueIfWon', { count: summary.leadingCount })}
              </AppText>
            )
          )}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ explanation: { alignItems: 'flex-end' } });

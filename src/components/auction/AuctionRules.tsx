import type { TFunction } from 'i18next';
import upperFirst from 'lodash-es/upperFirst';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Percent from 'lucide-react-native/icons/percent';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useDayAndTime } from '../../hooks/useDayAndTime';
import { useFormatters } from '../../hooks/useFormatters';
import type { AuctionCard } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';

const MINUTE_SEC = 60;

function formatExtension(t: TFunction, extensionSec: number): string {
  return extensionSec % MINUTE_SEC === 0
    ? t('auctions.rules.minutes', { count: extensionSec / MINUTE_SEC })
    : t('auctions.rules.seconds', { count: extensionSec });
}

export function AuctionRules({ auction }: { auction: AuctionCard }) {
  const { t } = useTranslation();
  const { formatEur } = useFormatters();
  const startTime = useDayAndTime(auction.startsAt);
  const closingTime = useDayAndTime(auction.closesAt);
  const duration = auction.extensionSec > 0 ? formatExtension(t, auction.extensionSec) : undefined;
  const sentences = [
    auction.status === 'upcoming' && t('auctions.rules.opensText', { time: startTime }),
    duration ? t('auctions.rules.extensionText', { duration }) : t('auctions.rules.noExtensionText'),
    t(`auctions.rules.vatText.${auction.vatRegime}`),
  ];
  return (
    <Card isFlush>
      <Row style={styles.grid}>
        <Rule
          icon={TrendingUp}
          label={t('auctions.rules.increment')}
          value={formatEur(auction.incrementEur)}
        />
        <Rule
          icon={CalendarClock}
          label={t(auction.status === 'closed' ? 'auctions.rules.closed' : 'auctions.rules.closes')}
          value={upperFirst(closingTime)}
        />
        <Rule
          icon={TimerReset}
          label={t('auctions.rules.extension')}
          value={duration ?? t('auctions.rules.noExtension')}
        />
        <Rule
          icon={Percent}
          label={t('auctions.rules.vatRegime')}
          value={t(`common.vatRegimeName.${auction.vatRegime}`)}
        />
      </Row>
      <AppText variant="caption" color="textSecondary" style={styles.explanation}>
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </Card>
  );
}

function Rule({ icon, label, value }: { icon: LucideIcon; label: string; value: string }) {
  return (
    <Row accessible style={styles.cell}>
      <Icon icon={icon} color="accent" />
      <Column fill>
        <AppText variant="caption" color="textTertiary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The gaps show the grid's colour as dividers.
  grid: { flexWrap: 'wrap', alignItems: 'stretch', gap: 1, paddingBottom: 1, backgroundColor: colors.border },
  cell: { flexBasis: '45%', flexGrow: 1, padding: spacing.lg, backgroundColor: colors.surface },
  explanation: { padding: spacing.lg },
});

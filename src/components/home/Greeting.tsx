import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerClock } from '../../hooks/useServerClock';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ userName, liveAuctionCount }: { userName: string; liveAuctionCount?: number }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const weekday = useServerClock(formatWeekday);
  const partOfDay = useServerClock(nowMs => getPartOfDay(moment(nowMs).hour()));
  const [firstName] = userName.split(/\s+/);
  return (
    <Column gap="xs" style={styles.greeting}>
      <AppText variant="overline" color="accent">
        {liveAuctionCount
          ? `${weekday} · ${t('home.liveAuctionCount', { count: liveAuctionCount })}`
          : weekday}
      </AppText>
      <AppText variant="display" role="heading">
        {t(`home.greeting.${partOfDay}`, { name: firstName })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ greeting: { marginTop: spacing.sm } });

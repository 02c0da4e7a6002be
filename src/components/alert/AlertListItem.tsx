import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getAlertText } from '../../i18n/alertText';
import type { Formatters } from '../../i18n/formatters';
import type { AlertResponse } from '../../services/api/schema';
import { getServerTimeMs } from '../../services/realtime/serverClock';
import { openAlert } from '../../store/alertThunks';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import type { AlertRowLayout } from './alertRowLayouts';
import { AlertTypeIcon } from './AlertTypeIcon';
import { BidAgainRow } from './BidAgainRow';

interface Props extends AlertRowLayout {
  alert: AlertResponse;
}

function formatAlertTime({ formatTime, formatShortDate }: Formatters, time: string): string {
  return moment(time).isSame(getServerTimeMs(), 'day') ? formatTime(time) : formatShortDate(time);
}

export function AlertListItem({ alert, isFirstInGroup, isLastInGroup, hasLotActions }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const time = formatAlertTime(useFormatters(), alert.createdAt);
  const { title, body } = getAlertText(alert);
  return (
    <View>
      {isFirstInGroup && (
        <AppText variant="overline" color="textTertiary" role="heading" style={styles.groupLabel}>
          {t(alert.read ? 'alerts.earlier' : 'alerts.unread')}
        </AppText>
      )}
      <View style={[styles.cell, isFirstInGroup && styles.firstCell, isLastInGroup && styles.lastCell]}>
        <Touchable
          aria-label={t(alert.read ? 'alerts.rowLabel' : 'alerts.unreadRowLabel', { title, body, time })}
          onPress={() => dispatch(openAlert(alert))}
          style={styles.summary}
        >
          <AlertTypeIcon alert={alert} />
          <Column gap="xxs" fill>
            <Row spread style={styles.titleRow}>
              <AppText variant="bodyStrong" color={alert.read ? 'textSecondary' : 'textPrimary'}>
                {title}
              </AppText>
              <Row gap="sm" style={styles.time}>
                <AppText variant="numberCaption" color="textTertiary">
                  {time}
                </AppText>
                {!alert.read && <View style={styles.unreadDot} />}
              </Row>
            </Row>
            <AppText color={alert.read ? 'textTertiary' : 'textSecondary'} style={styles.body}>
              {body}
            </AppText>
          </Column>
        </Touchable>
        {hasLotActions && <BidAgainRow alert={alert} style={styles.actions} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groupLabel: { paddingTop: spacing.xl, paddingBottom: spacing.md, paddingHorizontal: spacing.xxs },
  cell: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  summary: { flexDirection: 'row', gap: spacing.lg, padding: spacing.lg },
  titleRow: { alignItems: 'flex-start' },
  time: { minHeight: 20 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
  body: { fontSize: 13, lineHeight: 18 },
  actions: { marginTop: -spacing.xs, marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});

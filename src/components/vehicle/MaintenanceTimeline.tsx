import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { MaintenanceEntry, VehicleDetail } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Card, cardStyles } from '../common/Card';
import { Column, Divider, Row } from '../common/layout';
import { TextLink } from '../common/TextLink';
import { DetailSection, SectionMessage } from './DetailSection';
import { MileageChart } from './MileageChart';
import { translateTerm } from './vocabulary';

const COLLAPSED_ENTRY_COUNT = 2;

export function MaintenanceTimeline({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const newestFirst = [...vehicle.maintenanceEntries].reverse();
  const visibleEntries = isExpanded ? newestFirst : newestFirst.slice(0, COLLAPSED_ENTRY_COUNT);
  const earlierCount = newestFirst.length - COLLAPSED_ENTRY_COUNT;

  if (newestFirst.length === 0) {
    return (
      <DetailSection title={t('vehicle.maintenance.title')}>
        <SectionMessage
          icon={Wrench}
          title={t('vehicle.maintenance.emptyTitle')}
          message={t('vehicle.maintenance.emptyText')}
        />
      </DetailSection>
    );
  }
  return (
    <DetailSection
      title={t('vehicle.maintenance.title')}
      note={t('vehicle.maintenance.count', { count: newestFirst.length })}
    >
      <Card isFlush>
        <Column gap="md" style={[cardStyles.textPadding, styles.content]}>
          <MileageChart vehicle={vehicle} />
          <View>
            {visibleEntries.map((entry, index) => (
              <TimelineRow key={index} entry={entry} isLast={index === visibleEntries.length - 1} />
            ))}
          </View>
        </Column>
        {earlierCount > 0 && (
          <>
            <Divider />
            <TextLink
              label={
                isExpanded
                  ? t('vehicle.maintenance.showFewer')
                  : t('vehicle.maintenance.showEarlier', { count: earlierCount })
              }
              icon={isExpanded ? ChevronUp : ChevronDown}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </>
        )}
      </Card>
    </DetailSection>
  );
}

function TimelineRow({ entry, isLast }: { entry: MaintenanceEntry; isLast: boolean }) {
  const { t } = useTranslation();
  const { formatKm, formatMonth } = useFormatters();
  return (
    <Row accessible gap="lg" style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.point} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column fill style={styles.description}>
        <AppText variant="bodyStrong">{entry.description || t('vehicle.maintenance.noDescription')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatMonth(entry.date)} · ${translateTerm('workshopType', entry.workshopType)}`}
        </AppText>
      </Column>
      <AppText variant="numberCaption" style={styles.mileage}>
        {formatKm(entry.mileageKm)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  row: { alignItems: 'stretch' },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 5 },
  point: { width: 10, height: 10, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.accent },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  description: { paddingBottom: spacing.md },
  mileage: { flexShrink: 0, paddingTop: spacing.xxs },
});

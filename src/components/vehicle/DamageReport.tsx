import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { DamageItemOutput, VehicleDetail } from '../../services/api/schema';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Divider, Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { DamageDiagram } from './DamageDiagram';
import { DetailSection, SectionMessage } from './DetailSection';
import { listPhotoUrls } from './photos';
import { formatDamageSummary, translateTerm } from './vocabulary';

export function DamageReport({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = vehicle.damageReport;

  function openPhoto(photoUrl: string): void {
    const photoIndex = listPhotoUrls(vehicle).indexOf(photoUrl);
    navigation.navigate('Gallery', { vehicleId: vehicle.id, photoIndex });
  }

  if (report === null) {
    return (
      <DetailSection title={t('vehicle.damage.title')}>
        <SectionMessage
          icon={FileX}
          tone="warning"
          title={t('vehicle.damage.noReportTitle')}
          message={t('vehicle.damage.noReportText')}
        />
      </DetailSection>
    );
  }
  if (report.length === 0) {
    return (
      <DetailSection title={t('vehicle.damage.title')}>
        <SectionMessage
          icon={CircleCheck}
          tone="success"
          title={t('vehicle.damage.noDamageTitle')}
          message={t('vehicle.damage.noDamageText')}
        />
      </DetailSection>
    );
  }
  return (
    <DetailSection
      title={t('vehicle.damage.title')}
      note={t('vehicle.damage.count', { count: report.length })}
    >
      <Card style={styles.card}>
        <DamageDiagram report={report} />
        <Column fill style={styles.list}>
          {report.map((item, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <DamageRow item={item} number={index + 1} onOpenPhoto={openPhoto} />
            </Fragment>
          ))}
        </Column>
      </Card>
    </DetailSection>
  );
}

interface RowProps {
  item: DamageItemOutput;
  number: number;
  onOpenPhoto: (photoUrl: string) => void;
}

function DamageRow({ item, number, onOpenPhoto }: RowProps) {
  const { t } = useTranslation();
  const { photoUrl } = item;
  const content = (
    <Row style={styles.row}>
      <View style={styles.number}>
        <AppText variant="captionStrong" color="warning">
          {number}
        </AppText>
      </View>
      <Column fill gap="xxs">
        <AppText variant="bodyStrong">{translateTerm('area', item.area)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDamageSummary(item)}
        </AppText>
        {item.description !== '' && (
          <AppText variant="caption" color="textTertiary">
            {item.description}
          </AppText>
        )}
        {photoUrl && (
          <Row gap="xs">
            <Icon icon={Camera} size={14} color="accent" />
            <AppText variant="label" color="accent">
              {t('vehicle.damage.viewPhoto')}
            </AppText>
          </Row>
        )}
      </Column>
    </Row>
  );
  return photoUrl ? (
    <Touchable onPress={() => onOpenPhoto(photoUrl)}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md, paddingLeft: spacing.md },
  list: { justifyContent: 'center' },
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.md },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
  },
});

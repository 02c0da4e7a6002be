import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/layout';

export function UploadProgress({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const percent = Math.floor(progress * 100);
  const label = t(percent < 100 ? 'claims.uploading' : 'claims.processing');
  return (
    <Column gap="lg">
      <Column
        gap="sm"
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Row spread>
          <AppText variant="label">{label}</AppText>
          <AppText variant="numberSmall">{t('claims.percent', { percent })}</AppText>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </Column>
      <Button variant="secondary" label={t('common.cancel')} disabled={percent >= 100} onPress={onCancel} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.controlBackground, overflow: 'hidden' },
  bar: { height: 6, backgroundColor: colors.accent },
});
